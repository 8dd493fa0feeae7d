import fastifyMultipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { LIMITS, megabytes } from '../../../src/utils/domain/limits';
import { photoKeySchema, type UploadedPhoto, uploadedPhotoSchema } from '../../../src/utils/domain/schemas/photos';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError, fieldError, notFound } from '../../platform/http/apiError';
import { accountsOfPerson } from '../accounts/links/person';
import { canSee } from '../accounts/signIn/sessions';
import { spendDailyAllowance } from '../accounts/usage/allowances';
import type { Sender } from './conversion/converters';
import { withIncomingPhoto, withRoomFor } from './incoming';
import { ownerOfPhoto } from './storedPhotos';
import { storePhoto } from './storePhoto';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function tooLarge(): ApiError {
  return fieldError('too_large', 'photo', `A photo or a PDF can be at most ${megabytes(LIMITS.photoBytes)}.`);
}

async function receivePhoto(context: Context, request: FastifyRequest, sender: Sender): Promise<UploadedPhoto> {
  const { user } = request.caller;
  await spendDailyAllowance(context, user, { noun: 'photo', most: LIMITS.uploadsPerDay });
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'photo') {
    throw fieldError('invalid', 'photo', 'Send the photo as a file, in a multipart field named "photo".');
  }
  return withIncomingPhoto(context, part.file, (photo) => {
    if (part.file.truncated) throw tooLarge();
    return storePhoto(context, user, photo, sender);
  });
}

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  await api.register(fastifyMultipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/photos',
    {
      config: { documented: { consumes: ['multipart/form-data'], body: z.object({ photo: z.file() }) } },
      schema: { summary: 'Upload a photo, or a PDF receipt', response: { 200: uploadedPhotoSchema } },
    },
    async (request, reply) => {
      // An upload that does not announce its length may be as long as any.
      const bytes = Number(request.headers['content-length'] ?? LIMITS.photoBytes);
      if (bytes > LIMITS.photoBytes + MULTIPART_OVERHEAD_BYTES) throw tooLarge();
      const userId = request.caller.user.id;
      const sender = {
        userId,
        sharesTurnWith: await accountsOfPerson(context.db, userId),
        signal: hangUpSignal(reply),
      };
      return withRoomFor(sender, bytes, () => receivePhoto(context, request, sender));
    },
  );

  api.get(
    '/photos/:photoKey',
    { schema: { summary: 'A photo, as JPEG', params: photoKeySchema } },
    async ({ caller, params }, reply) => {
      const owner = await ownerOfPhoto(context.db, params.photoKey);
      const jpeg = owner && canSee(caller.user, owner) && (await context.photoStore.read(params.photoKey));
      if (!jpeg) throw notFound();
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}

/** Aborts when the sender goes before the reply. Its reason is a refusal, so that no failure of ours is logged. */
function hangUpSignal({ raw: response }: FastifyReply): AbortSignal {
  const hangUp = new AbortController();
  const abort = (): void => {
    if (!response.writableEnded) hangUp.abort(new ApiError('bad_request', 'The sender hung up.'));
  };
  if (response.destroyed) abort();
  else response.once('close', abort);
  return hangUp.signal;
}
