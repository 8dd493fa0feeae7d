import type { ErrorCode, FieldError } from '../../utils/domain/schemas/errors';

/** Why a request did not succeed, in words for a shopper. */
export type Failure = {
  /** The server's code, `unreachable` when it gave no usable answer, or `device` for a fault on this side. */
  code: ErrorCode | 'unreachable' | 'device';
  message: string;
  fields: FieldError[];
  /** The same request may work later, and may also have been carried out. */
  isTemporary: boolean;
  retryAfterMs?: number;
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

/** Gives one shape to a hook's `error` and to whatever `unwrap()` throws. */
export function toFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'isTemporary' in error ? (error as Failure) : UNEXPECTED;
}
