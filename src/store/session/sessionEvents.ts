import { createAction } from '@reduxjs/toolkit';
import type { User } from '../../utils/domain/schemas/account';
import type { ErrorBody } from '../../utils/domain/schemas/errors';
import type { SubmissionRow } from '../../utils/domain/schemas/submissions';

/** `user` is null when the device has the token and no usable copy of the account, which the server then gives. */
export const signedIn = createAction<{ token: string; user: User | null; latest: SubmissionRow[] | null }>(
  'session/signedIn',
);
export const signedOut = createAction('session/signedOut');
/** The server answered 401 to the current token. */
export const tokenRefused = createAction<Pick<ErrorBody, 'reason'>>('session/tokenRefused');
/** The account is deleted, or will be. Comes while it is still signed in, so that what it kept can be found. */
export const accountClosed = createAction('session/accountClosed');
