import type { ErrorBody, ErrorCode } from '../../../src/utils/domain/schemas/errors';

type Details = Omit<ErrorBody, 'code' | 'message'> & { retryAfterSeconds?: number };

/** A refusal whose message is written for the person using the app. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export function fieldError(code: ErrorCode, path: string, message: string): ApiError {
  return new ApiError(code, message, { fields: [{ path, message }] });
}

/** Also the answer for what belongs to someone else, so that its existence stays private. */
export function notFound(): ApiError {
  return new ApiError('not_found', 'We could not find that.');
}

export function accountClosing(): ApiError {
  return new ApiError('account_closing', 'This account is being deleted. Only its Wallet is still open.');
}

export function accountSuspended(supportEmail: string | null): ApiError {
  const whom = supportEmail ? `write to ${supportEmail}` : 'contact the people who run the program';
  return new ApiError('suspended', `This account is suspended. To ask about it, ${whom}.`);
}

export function accountDeleted(): ApiError {
  return new ApiError('unauthorized', 'This account has been deleted.', { reason: 'account_deleted' });
}

export function signedOut(): ApiError {
  return new ApiError('unauthorized', 'Sign in to continue.');
}
