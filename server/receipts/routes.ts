import { photoKeySchema, receiptReadingSchema } from '../../src/utils/domain/schemas/photos';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readReceiptPhoto } from './readings';

export function receiptRoutes(api: Api, context: Context): void {
  api.post(
    '/receipts/read',
    { schema: { summary: 'Read an uploaded receipt', body: photoKeySchema, response: { 200: receiptReadingSchema } } },
    async ({ caller, body }) => ({
      ...(await readReceiptPhoto(context, caller.user, body.photoKey)),
      alreadyClaimed: false,
      ownClaimId: null,
      unavailable: !context.readReceipt,
    }),
  );
}
