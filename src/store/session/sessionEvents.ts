import { createAction } from '@reduxjs/toolkit';
import type { User } from '../../utils/domain/schemas/account';
import type { SubmissionRow } from '../../utils/domain/schemas/submissions';

export const signedIn = createAction<{ token: string; user: User; latest: SubmissionRow[] | null }>('session/signedIn');
export const signedOut = createAction('session/signedOut');
/** The server answered 401 to the current token. */
export const tokenRefused = createAction('session/tokenRefused');
