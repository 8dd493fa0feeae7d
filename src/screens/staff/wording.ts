import type { LinkedAccount, Mark, Person } from '../../utils/domain/schemas/staff';
import { inWords } from '../../utils/domain/wording/codes';
import { countOf } from '../../utils/domain/wording/wording';

// Any other goes by its code, in words.
const MARK_NAMES: Partial<Record<Mark, string>> = {
  differs_from_receipt: 'Differs from the receipt',
  differs_from_barcode: 'Differs from the barcode',
  differs_from_date: 'Differs from the printed date',
  items_exceed_total: 'Items exceed the total',
  unread: 'Not read yet',
  unconfirmed: 'Check by eye',
};

export function markName(mark: Mark): string {
  return MARK_NAMES[mark] ?? inWords(mark);
}

export function nameOf({ name, email }: Person): string {
  return name ?? email ?? 'an erased account';
}

/** The address tells apart two shoppers of one name. */
export function nameAndAddress(person: Person): string {
  return person.name && person.email ? `${person.name} (${person.email})` : nameOf(person);
}

export function linkOf({ by, suspendedAt }: LinkedAccount): string {
  const shared = by.map((what) => (what === 'bank' ? 'bank account' : what)).join(' and ');
  return `Same ${shared}${suspendedAt ? ' · Suspended' : ''}`;
}

/** "under a minute", "5 minutes", "3 hours", "2 days". */
export function ageOf(isoTimestamp: string): string {
  const minutes = Math.floor((Date.now() - Date.parse(isoTimestamp)) / 60_000);
  if (minutes < 1) return 'under a minute';
  if (minutes < 60) return countOf(minutes, 'minute');
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? countOf(hours, 'hour') : countOf(Math.floor(hours / 24), 'day');
}
