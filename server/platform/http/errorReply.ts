import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { LIMITS } from '../../../src/utils/domain/limits';
import { ERROR_STATUS, type ErrorBody } from '../../../src/utils/domain/schemas/errors';
import { DatabaseUnavailable } from '../database/deadlines';
import { ApiError, notFound } from './apiError';

const MOST_FIELDS_LISTED = 100;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailable) {
    return new ApiError('unavailable', 'Our server could not answer in time. Try again in a moment.');
  }
  if (error.validationContext === 'params') return notFound();
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.slice(0, MOST_FIELDS_LISTED).map(({ instancePath, keyword, message = '' }) => {
      const path = instancePath.slice(1).replaceAll('/', '.');
      return { path, message: !path && keyword === 'invalid_type' ? 'The request must be a JSON object.' : message };
    });
    return new ApiError('invalid', fields[0]?.message ?? error.message, { fields });
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) {
    return new ApiError('too_large', `That request is over the limit of ${LIMITS.jsonBodyBytes / 1024} KB.`);
  }
  if (statusCode < 500) return new ApiError('bad_request', 'That request could not be read. Check its format.');
  return new ApiError('server_error', 'Something went wrong on our side. Try again in a moment.');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error);
  if (code === 'server_error' || error instanceof DatabaseUnavailable) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  const { retryAfterSeconds, ...told } = details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  const body: ErrorBody = { code, message, ...told };
  reply.code(ERROR_STATUS[code]).header('cache-control', 'no-store').send(body);
}
