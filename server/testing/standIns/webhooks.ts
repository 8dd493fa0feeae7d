import { createHmac, randomUUID } from 'node:crypto';
import type { StandInTransfer } from '../../platform/services/airwallex/standIn/books';
import type { Reply } from '../client';
import type { TestServer } from '../testServer';

export type TransferEvent = { id: string; name: string; data: object };

/** What Airwallex sends when a transfer reaches `status`. */
export function transferEvent(transfer: StandInTransfer, status: string): TransferEvent {
  return { id: randomUUID(), name: `payout.transfer.${status.toLowerCase()}`, data: { ...transfer, status } };
}

/** Signs by Airwallex's contract and not with the server's own code, so that the two can disagree. */
export function signatureHeaders(secret: string, body: string): Record<string, string> {
  const timestamp = String(Date.now());
  const signature = createHmac('sha256', secret).update(`${timestamp}${body}`).digest('hex');
  return { 'x-timestamp': timestamp, 'x-signature': signature };
}

export function deliverWebhook(
  server: TestServer,
  event: object,
  secret: string = server.airwallex.settings.webhookSecret,
): Promise<Reply<unknown>> {
  // Indented, so that a server that checked the signature of a re-serialised body would fail.
  const body = JSON.stringify(event, null, 1);
  return server.stranger.send('POST', '/webhooks/airwallex', body, signatureHeaders(secret, body));
}
