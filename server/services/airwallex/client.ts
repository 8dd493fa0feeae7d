import { z } from 'zod';
import { centsToDecimal } from '../../../src/utils/domain/money';
import type { PayoutAccountRequest } from '../../../src/utils/domain/schemas/payouts';
import type { AirwallexSettings } from '../../settings';
import { DAY_MS, type Timestamp } from '../../time';
import { isSignedWebhook } from './signature';
import { AirwallexRefusal, createTransport } from './transport';

/** Airwallex searches at most 30 days at a time. */
const SEARCH_SPAN_MS = 28 * DAY_MS;
/** Covers any difference between our clock and theirs. */
const SEARCH_MARGIN_MS = DAY_MS;

const transferSchema = z
  .object({
    id: z.string().min(1),
    request_id: z.string(),
    status: z.string(),
    failure_reason: z.string().nullish().catch(null),
    failure: z.object({ message: z.string() }).nullish().catch(null),
  })
  .transform((transfer) => ({
    id: transfer.id,
    requestId: transfer.request_id,
    status: transfer.status,
    failureReason: transfer.failure_reason ?? transfer.failure?.message ?? null,
  }));

const transferListSchema = z.object({
  items: z.array(transferSchema),
  has_more: z.boolean().nullish(),
  page_after: z.string().nullish(),
});

export type Transfer = z.infer<typeof transferSchema>;

type TransferOrder = { requestId: string; userId: string; beneficiaryId: string; amountCents: number };

export type AirwallexClient = {
  createBeneficiary(account: PayoutAccountRequest): Promise<string>;
  deleteBeneficiary(id: string): Promise<void>;
  createTransfer(order: TransferOrder): Promise<Transfer>;
  getTransfer(id: string): Promise<Transfer>;
  /** Undefined only when there is certainly no such transfer. Any doubt rejects. */
  findTransfer(requestId: string, from: Timestamp, to: Timestamp): Promise<Transfer | undefined>;
  isGenuineWebhook(timestamp: string, body: Buffer, signature: string): boolean;
};

function toBeneficiary({ firstName, lastName, address, ...bank }: PayoutAccountRequest): object {
  return {
    entity_type: 'PERSONAL',
    first_name: firstName,
    last_name: lastName,
    address: {
      street_address: address.street,
      city: address.city,
      state: `US-${address.state}`,
      postcode: address.postcode,
      country_code: 'US',
    },
    bank_details: {
      account_currency: 'USD',
      bank_country_code: 'US',
      account_name: `${firstName} ${lastName}`,
      account_number: bank.accountNumber,
      account_routing_type1: 'aba',
      account_routing_value1: bank.routingNumber,
      bank_account_category: bank.accountType === 'checking' ? 'Checking' : 'Savings',
      local_clearing_system: 'ACH',
    },
  };
}

function toWholeSeconds(instantMs: number): string {
  return new Date(instantMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

export function createAirwallexClient(settings: AirwallexSettings, now: () => Date): AirwallexClient {
  const call = createTransport(settings, now);

  return {
    async createBeneficiary(account) {
      const reply = await call('POST', '/beneficiaries/create', {
        transfer_methods: ['LOCAL'],
        beneficiary: toBeneficiary(account),
      });
      return z.object({ id: z.string().min(1) }).parse(reply).id;
    },

    async deleteBeneficiary(id) {
      await call('POST', `/beneficiaries/${encodeURIComponent(id)}/delete`).catch((error: unknown) => {
        const isGone =
          error instanceof AirwallexRefusal &&
          (error.status === 404 || error.codes.some((code) => code.endsWith('not_found')));
        if (!isGone) throw error;
      });
    },

    async createTransfer({ requestId, userId, beneficiaryId, amountCents }) {
      const reply = await call('POST', '/transfers/create', {
        request_id: requestId,
        beneficiary_id: beneficiaryId,
        transfer_amount: centsToDecimal(amountCents),
        transfer_currency: 'USD',
        source_currency: 'USD',
        transfer_method: 'LOCAL',
        fee_paid_by: 'PAYER',
        reason: 'other_services',
        reference: 'Rewards',
        // After a restore, this is all that ties a transfer that the backup never saw to its shopper.
        metadata: { user_id: userId },
      });
      return transferSchema.parse(reply);
    },

    async getTransfer(id) {
      return transferSchema.parse(await call('GET', `/transfers/${encodeURIComponent(id)}`));
    },

    async findTransfer(requestId, from, to) {
      const endMs = Date.parse(to) + SEARCH_MARGIN_MS;
      // Spans overlap, in case their ends are exclusive.
      for (
        let fromMs = Date.parse(from) - SEARCH_MARGIN_MS;
        fromMs < endMs;
        fromMs += SEARCH_SPAN_MS - SEARCH_MARGIN_MS
      ) {
        const query = new URLSearchParams({
          request_id: requestId,
          from_created_at: toWholeSeconds(fromMs),
          to_created_at: toWholeSeconds(Math.min(fromMs + SEARCH_SPAN_MS, endMs)),
        });
        const page = transferListSchema.parse(await call('GET', `/transfers?${query}`));
        const match = page.items.find((transfer) => transfer.requestId === requestId);
        if (match) return match;
        if (page.items.length > 0 && (page.has_more || page.page_after)) {
          throw new Error('Airwallex listed other transfers in place of the one asked for');
        }
      }
      return undefined;
    },

    isGenuineWebhook: (timestamp, body, signature) =>
      isSignedWebhook(settings.webhookSecret, timestamp, body, signature),
  };
}
