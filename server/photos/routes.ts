import fastifyMultipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { LIMITS } from '../../src/utils/domain/limits';
import { photoKeySchema, type UploadedPhoto, uploadedPhotoSchema } from '../../src/utils/domain/schemas/photos';
import { canSee } from '../auth/visibility';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { type ApiError, fieldError, notFound } from '../http/apiError';
import { spendDailyAllowance } from '../usage/allowances';
import { withIncomingPhoto } from './incoming';
import { storePhoto } from './photoRecords';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function tooLarge(): ApiError {
  return fieldError('too_large', 'photo', `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);
}

async function receivePhoto(context: Context, request: FastifyRequest): Promise<UploadedPhoto> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + MULTIPART_OVERHEAD_BYTES) throw tooLarge();
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'photo') {
    throw fieldError('invalid', 'photo', 'Send the photo as a file, in a multipart field named "photo".');
  }
  return withIncomingPhoto(context, part.file, (photo) => {
    if (part.file.truncated) throw tooLarge();
    return storePhoto(context, request.caller.user.id, photo);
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
      schema: { summary: 'Upload a photo', response: { 200: uploadedPhotoSchema } },
    },
    async (request) => {
      await spendDailyAllowance(context, request.caller.user, { noun: 'photo', most: LIMITS.uploadsPerDay });
      return receivePhoto(context, request);
    },
  );

  api.get(
    '/photos/:photoKey',
    { schema: { summary: 'A photo, as JPEG', params: photoKeySchema } },
    async ({ caller, params }, reply) => {
      const photo = await context.db
        .selectFrom('photos')
        .select('userId')
        .where('key', '=', params.photoKey)
        .executeTakeFirst();
      const jpeg =
        photo?.userId && canSee(caller.user, photo.userId) && (await context.photoStore.read(params.photoKey));
      if (!jpeg) throw notFound();
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
