import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idField } from '../../../src/utils/domain/schemas/fields';

const bodyWithId = z.object({ id: idField });

/**
 * Answers a request whose fields failed their checks. An id that is already stored wins over every rule,
 * those checks included; otherwise the failure stands.
 */
export async function storedOrInvalid<Stored>(
  request: FastifyRequest,
  findStored: (id: string) => Promise<Stored | undefined>,
): Promise<Stored> {
  const id = bodyWithId.safeParse(request.body).data?.id;
  const stored = id && (await findStored(id));
  if (!stored) throw request.validationError;
  return stored;
}
