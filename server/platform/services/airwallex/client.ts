import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { centsToDecimal } from '../../../../src/utils/domain/money/money';
import type { PayoutAccountRequest } from '../../../../src/utils/domain/schemas/payouts';
import type { AirwallexSettings } from '../../settings/settings';
import type { Timestamp } from '../../time';
import { isSignedWebhook } from './signature';
import { findTransfer, listTransfers, TRANSFER_REFERENCE, type Transfer, transferSchema } from './transfers';
import { AirwallexRefusal, createTransport } from './transport';

export type TransferOrder = {
  requestId: string;
  userId: string;
  beneficiaryId: string;
  amountCents: number;
  installation?: string;
  mailboxHash?: string;
  bankHash?: string;
};

export type BankNumbers = Pick<PayoutAccountRequest, 'routingNumber' | 'accountNumber'>;

const digits = z.string().regex(/^\d+$/);
const beneficiarySchema = z.object({
  beneficiary: z.object({ bank_details: z.object({ account_routing_value1: digits, account_number: digits }) }),
});

export type AirwallexClient = {
  createBeneficiary(account: PayoutAccountRequest): Promise<string>;
  /** Undefined when they are left out of the reply, or masked. */
  getBankNumbers(beneficiaryId: string): Promise<BankNumbers | undefined>;
  deleteBeneficiary(id: string): Promise<void>;
  createTransfer(order: TransferOrder): Promise<Transfer>;
  getTransfer(id: string): Promise<Transfer>;
  /** Undefined only when there is certainly no such transfer. Any doubt rejects. */
  findTransfer(requestId: string, since: Timestamp): Promise<Transfer | undefined>;
  /**
   * Transfers to shoppers, a page at a time. One may come twice. It rejects rather than leave any out.
   * `withOthers` adds, with no `userId`, those of other business that are to a saved beneficiary.
   */
  listTransfers(since: Timestamp, options?: { withOthers: boolean }): AsyncIterable<Transfer[]>;
  isGenuineWebhook(timestamp: string, body: Buffer, signature: string): boolean;
  /** A hash that cannot be made, and so cannot be tried against, without the API key. */
  keyedHash(text: string): string;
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

export function createAirwallexClient(settings: AirwallexSettings, now: () => Date): AirwallexClient {
  const transport = createTransport(settings, now);
  const { call } = transport;

  return {
    async createBeneficiary(account) {
      const reply = await call('POST', '/beneficiaries/create', {
        transfer_methods: ['LOCAL'],
        beneficiary: toBeneficiary(account),
      });
      return z.object({ id: z.string().min(1) }).parse(reply).id;
    },

    async getBankNumbers(beneficiaryId) {
      const reply = await call('GET', `/beneficiaries/${encodeURIComponent(beneficiaryId)}`);
      const bank = beneficiarySchema.safeParse(reply).data?.beneficiary.bank_details;
      return bank && { routingNumber: bank.account_routing_value1, accountNumber: bank.account_number };
    },

    async deleteBeneficiary(id) {
      await call('POST', `/beneficiaries/${encodeURIComponent(id)}/delete`).catch((error: unknown) => {
        if (!(error instanceof AirwallexRefusal && error.isNotFound)) throw error;
      });
    },

    async createTransfer({ requestId, userId, beneficiaryId, amountCents, installation, mailboxHash, bankHash }) {
      const reply = await call('POST', '/transfers/create', {
        request_id: requestId,
        beneficiary_id: beneficiaryId,
        transfer_amount: centsToDecimal(amountCents),
        transfer_currency: 'USD',
        source_currency: 'USD',
        transfer_method: 'LOCAL',
        fee_paid_by: 'PAYER',
        reason: 'other_services',
        reference: TRANSFER_REFERENCE,
        metadata: { user_id: userId, installation, mailbox_hash: mailboxHash, bank_hash: bankHash },
      });
      return transferSchema.parse(reply);
    },

    async getTransfer(id) {
      return transferSchema.parse(await call('GET', `/transfers/${encodeURIComponent(id)}`));
    },

    findTransfer: (requestId, since) => findTransfer(transport, requestId, since),

    listTransfers: (since, options) => listTransfers(transport, since, options?.withOthers),

    isGenuineWebhook: (timestamp, body, signature) =>
      isSignedWebhook(settings.webhookSecret, timestamp, body, signature),

    keyedHash: (text) => createHmac('sha256', settings.apiKey).update(text).digest('hex'),
  };
}
