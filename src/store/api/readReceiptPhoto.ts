import type { ReceiptReading } from '../../utils/domain/schemas/photos';
import type { Result } from './failure';
import type { SessionClient } from './http';

/** The server keeps what it read with the photo, and shows that to the reviewer. */
export function readReceiptPhoto(client: SessionClient, photoKey: string): Promise<Result<ReceiptReading>> {
  return client.call({ method: 'POST', url: '/receipts/read', data: { photoKey } });
}
