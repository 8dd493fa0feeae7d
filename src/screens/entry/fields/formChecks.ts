import { z } from 'zod';
import type { DraftItem, DraftPhoto } from '../../../store/drafts/draft';
import type { OpenDraft } from '../draft/openDraft';

/** What the footer calls each field when it lists the ones to check. */
export const FIELD_NAMES = {
  photo: 'photo',
  storeName: 'store',
  purchaseDate: 'purchase date',
  total: 'total',
  barcode: 'barcode',
  productName: 'product name',
  price: 'price',
  quantity: 'quantity',
  bestByDate: 'best-by date',
} as const;

export type FieldName = keyof typeof FIELD_NAMES;
export type EntryValues = Partial<Record<FieldName, string>>;

/** One screen's part of a draft, as a form. */
export type EntryForm = {
  /** In the order of the fields on the screen. */
  fields: Partial<Record<FieldName, z.ZodType>>;
  values: EntryValues;
  /** The photos whose readings may fill each field. */
  sources: Partial<Record<FieldName, (DraftPhoto | undefined)[]>>;
  /** The fields that the look-up of an item may fill. */
  lookedUp?: { item: DraftItem; fields: FieldName[] };
};

export function fieldNamesOf({ fields }: EntryForm): FieldName[] {
  return Object.keys(fields) as FieldName[];
}

/** The empty fields that a reading or a look-up under way may still fill. */
export function awaitedFields(form: EntryForm, { isBeingRead, lookupOf }: OpenDraft): FieldName[] {
  const { values, sources, lookedUp } = form;
  const running = lookedUp && lookupOf(lookedUp.item) === 'running' ? lookedUp.fields : [];
  const isRead = (name: FieldName): boolean => (sources[name] ?? []).some((photo) => photo && isBeingRead(photo));
  return fieldNamesOf(form).filter((name) => values[name] === '' && (running.includes(name) || isRead(name)));
}

export function schemaOf({ fields }: EntryForm, excused: FieldName[] = []): z.ZodObject {
  return z.object(Object.fromEntries(Object.entries(fields).filter(([name]) => !excused.includes(name as FieldName))));
}

export function firstProblem(form: EntryForm, excused?: FieldName[]): string | undefined {
  return schemaOf(form, excused).safeParse(form.values).error?.issues[0]?.message;
}
