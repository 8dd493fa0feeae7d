import { z } from 'zod';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { ApiError } from '../../../platform/http/apiError';
import { payoutsNamedBy } from '../payouts/storedPayouts';
import { applyTransfer } from './applyTransfer';

const transferSchema = z.object({ id: z.string().min(1), request_id: z.string().catch('') });

// The transfer is documented as `data`, and has been seen as `data.object`. Funding events have a longer name.
const eventSchema = z.object({
  name: z.string().regex(/^payout\.transfer\.[a-z_]+$/),
  data: z.union([z.object({ object: transferSchema }).transform((data) => data.object), transferSchema]),
});

function transferNamedIn(body: Buffer): z.infer<typeof transferSchema> | undefined {
  try {
    return eventSchema.parse(JSON.parse(body.toString())).data;
  } catch {
    return undefined;
  }
}

/** Events come late, twice and out of order, so one only says which transfer to read again. */
async function actOn(context: Context, named: z.infer<typeof transferSchema>): Promise<void> {
  const { db, now, log, airwallex } = context;
  const payouts = await payoutsNamedBy(db, [{ id: named.id, requestId: named.request_id }]);
  const payout =
    payouts.find(({ providerRef, status }) => providerRef === named.id && status !== 'failed') ?? payouts[0];
  if (!payout) return;

  try {
    await applyTransfer(context, payout, await airwallex.getTransfer(named.id));
  } catch (error) {
    log.warn(
      { err: error, payoutId: payout.id },
      'A transfer named by a webhook could not be read; the sweep will read it',
    );
    await db
      .updateTable('payouts')
      .set({ nextCheckAt: now().toISOString(), checkCount: 0 })
      .where('id', '=', payout.id)
      .where('status', '<>', 'failed')
      .execute();
  }
}

export function webhookRoutes(api: Api, context: Context): void {
  // The signature covers the exact bytes.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.post<{ Body?: Buffer }>(
    '/webhooks/airwallex',
    {
      config: { access: 'anyone' },
      schema: { summary: 'A transfer event, signed by Airwallex', response: { 200: z.object({}) } },
    },
    async ({ headers, body = Buffer.alloc(0) }) => {
      if (!context.airwallex.isGenuineWebhook(String(headers['x-timestamp']), body, String(headers['x-signature']))) {
        throw new ApiError('bad_signature', 'The signature does not match.');
      }
      const named = transferNamedIn(body);
      if (named) await actOn(context, named);
      return {};
    },
  );
}
