import type { FastifyReply } from 'fastify';
import { ApiError } from '../http/apiError';

/** Aborts when the sender goes before the reply. Its reason is a refusal, so that no failure of ours is logged. */
export function hangUpSignal({ raw: response }: FastifyReply): AbortSignal {
  const hangUp = new AbortController();
  const abort = (): void => {
    if (!response.writableEnded) hangUp.abort(new ApiError('bad_request', 'The sender hung up.'));
  };
  if (response.destroyed) abort();
  else response.once('close', abort);
  return hangUp.signal;
}
