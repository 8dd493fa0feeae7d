import { z } from 'zod';
import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
  errorSchema,
  type FieldError,
  fieldErrorSchema,
} from '../../utils/domain/schemas/errors';

/** Why a request did not succeed, in words for a shopper. */
export type Failure = {
  /**
   * The server's code, or `unknown` for one that is newer than this app. `unreachable` means that the server gave no
   * usable answer, and `device` is a fault on this side.
   */
  code: ErrorCode | 'unknown' | 'unreachable' | 'device';
  /** Present when the server itself answered. */
  status?: number;
  message: string;
  fields: FieldError[];
  /** The same request may work later, and may also have been carried out. */
  isTemporary: boolean;
  retryAfterMs?: number;
  reason?: ErrorBody['reason'];
  ownClaim?: ErrorBody['ownClaim'];
  twin?: ErrorBody['twin'];
};

export type Result<Data> = { data: Data; error?: undefined } | { data?: undefined; error: Failure };

export const UNREACHABLE: Failure = {
  code: 'unreachable',
  message: 'We could not reach the server. Check your connection and try again.',
  fields: [],
  isTemporary: true,
};

export const STORAGE_FAILED: Failure = {
  code: 'device',
  message: 'This device could not save. Free up some storage space and try again.',
  fields: [],
  isTemporary: true,
};

const UNEXPECTED: Failure = {
  code: 'device',
  message: 'Something went wrong. Please try again.',
  fields: [],
  isTemporary: true,
};

const TOO_LARGE: Failure = {
  code: 'too_large',
  message: 'That is more than the server takes at once. Try a smaller photo.',
  fields: [],
  isTemporary: false,
};

const answerSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]).or(z.string().transform(() => 'unknown' as const)),
  message: z.string(),
  fields: z.array(fieldErrorSchema).catch([]),
  reason: errorSchema.shape.reason.catch(undefined),
  ownClaim: errorSchema.shape.ownClaim.catch(undefined),
  twin: errorSchema.shape.twin.catch(undefined),
});

/** The status decides whether to try again, so an installed app treats a newer server's codes rightly. */
export function failureOfReply(status: number, body: unknown, retryAfterMs: number): Failure {
  const answer = answerSchema.safeParse(body).data;
  const isTemporary = status === 408 || status === 429 || status >= 500;
  if (answer) return { ...answer, status, isTemporary, retryAfterMs };
  // Any other body is a proxy's or a Wi-Fi sign-in page's, and only a proxy's size limit will never pass.
  return status === 413 ? TOO_LARGE : { ...UNREACHABLE, retryAfterMs };
}

/** Gives one shape to a hook's `error` and to whatever `unwrap()` throws. */
export function toFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'isTemporary' in error ? (error as Failure) : UNEXPECTED;
}
