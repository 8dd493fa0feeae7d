import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { DAY_MS, SECOND_MS, type Timestamp } from '../../time';
import type { Transport } from './transport';

/** Airwallex searches at most 30 days at a time. */
const SEARCH_SPAN_MS = 28 * DAY_MS;
/** Covers any difference between our clock and theirs. */
const SEARCH_MARGIN_MS = DAY_MS;
const PAGE_SIZE = 100;
const RETRIES_PER_PAGE = 2;
const RETRY_AFTER_MS = SECOND_MS;

export const TRANSFER_REFERENCE = 'Rewards';

const optionalText = z.string().nullish().catch(null);

const transferFields = z.object({
  id: z.string().min(1),
  request_id: z.string(),
  status: z.string(),
  transfer_amount: z.coerce.number().positive(),
  // Its offset is written without a colon, which no ISO parser of zod's takes.
  created_at: z.coerce.date(),
  updated_at: z.string().pipe(z.coerce.date()).nullish().catch(null),
  beneficiary_id: optionalText,
  metadata: z
    .object({ user_id: z.uuid(), installation: optionalText, mailbox_hash: optionalText, bank_hash: optionalText })
    .nullish()
    .catch(null),
  failure_reason: optionalText,
  failure: z.object({ message: z.string() }).nullish().catch(null),
});

export const transferSchema = transferFields.transform((transfer) => ({
  id: transfer.id,
  requestId: transfer.request_id,
  status: transfer.status,
  amountCents: Math.round(transfer.transfer_amount * 100),
  createdAt: transfer.created_at.toISOString(),
  updatedAt: transfer.updated_at?.toISOString() ?? null,
  beneficiaryId: transfer.beneficiary_id ?? null,
  userId: transfer.metadata?.user_id ?? null,
  installation: transfer.metadata?.installation ?? null,
  mailboxHash: transfer.metadata?.mailbox_hash ?? null,
  bankHash: transfer.metadata?.bank_hash ?? null,
  failureReason: transfer.failure_reason ?? transfer.failure?.message ?? null,
}));

export type Transfer = z.infer<typeof transferSchema>;

/** Other business may share the account, and nothing is assumed of its transfers. */
const oursSchema = z.object({
  metadata: z.object({ user_id: z.uuid() }),
  reference: z.literal(TRANSFER_REFERENCE).nullish(),
});

const othersSchema = z
  .looseObject({ beneficiary_id: z.string(), request_id: z.string().catch('') })
  .transform((transfer): unknown => ({ ...transfer, metadata: null }))
  .pipe(transferSchema);

const pageSchema = z.object({
  items: z.array(z.unknown()),
  has_more: z.boolean().nullish(),
  page_after: z.string().nullish(),
});

type Query = Record<string, string>;

function toWholeSeconds(instantMs: number): string {
  return new Date(instantMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** Spans overlap, in case their ends are exclusive. Each answer can show that the present is later than was thought. */
function* spansSince(since: Timestamp, { latestMs }: Transport): Generator<Query> {
  let toMs = Math.min(Date.parse(since), latestMs());
  do {
    const fromMs = toMs - SEARCH_MARGIN_MS;
    toMs = Math.min(fromMs + SEARCH_SPAN_MS, Math.max(toMs, latestMs()) + SEARCH_MARGIN_MS);
    yield { from_created_at: toWholeSeconds(fromMs), to_created_at: toWholeSeconds(toMs) };
  } while (toMs < latestMs());
}

async function getPage(transport: Transport, query: Query, retries = 0): Promise<z.infer<typeof pageSchema>> {
  try {
    return pageSchema.parse(await transport.call('GET', `/transfers?${new URLSearchParams(query)}`));
  } catch (error) {
    if (retries === 0) throw error;
    await sleep(RETRY_AFTER_MS);
    return getPage(transport, query, retries - 1);
  }
}

export async function findTransfer(
  transport: Transport,
  requestId: string,
  since: Timestamp,
): Promise<Transfer | undefined> {
  for (const span of spansSince(since, transport)) {
    const page = await getPage(transport, { request_id: requestId, ...span });
    const match = page.items.map((item) => transferSchema.parse(item)).find((found) => found.requestId === requestId);
    if (match) return match;
    if (page.items.length > 0 && (page.has_more || page.page_after)) {
      throw new Error('Airwallex listed other transfers in place of the one asked for');
    }
  }
  return undefined;
}

export async function* listTransfers(
  transport: Transport,
  since: Timestamp,
  withOthers = false,
): AsyncGenerator<Transfer[]> {
  let retries = 0;
  for (const span of spansSince(since, transport)) {
    const bookmarks = new Set<string>();
    for (let query = span; ; ) {
      const page = await getPage(transport, { ...query, page_size: String(PAGE_SIZE) }, retries);
      const { items, has_more, page_after } = page;
      // There is progress to lose from here, and a thousand pages seldom pass without one error.
      retries = RETRIES_PER_PAGE;
      yield items.flatMap((item) => {
        if (oursSchema.safeParse(item).success) return transferSchema.parse(item);
        return (withOthers && othersSchema.safeParse(item).data) || [];
      });
      if (!page_after && !has_more) break;
      if (!page_after || bookmarks.has(page_after)) throw new Error('Airwallex has more transfers, but no next page');
      bookmarks.add(page_after);
      query = { ...span, page: page_after };
    }
  }
}
