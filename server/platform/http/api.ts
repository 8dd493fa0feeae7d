import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchema,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idField } from '../../../src/utils/domain/schemas/fields';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What OpenAPI says of a body that is not JSON, and that the route therefore checks itself. */
    documented?: FastifySchema;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: idField });
export const noContent = z.null().describe('No content');
