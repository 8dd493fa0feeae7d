import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import { decodeClientDataJSON, isoBase64URL, parseAuthenticatorData } from '@simplewebauthn/server/helpers';
import type { SignIn } from '../../../../src/utils/domain/schemas/account';
import type { Assertion, RequestOptions } from '../../../../src/utils/domain/schemas/passkeys';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { inTurn } from '../../../platform/database/turns';
import { ApiError } from '../../../platform/http/apiError';
import { MINUTE_MS } from '../../../platform/time';
import { showUser } from '../shownUser';
import { networkOf } from '../signIn/network';
import { startSession } from '../signIn/sessions';
import { spendAllowance } from '../usage/allowances';
import { withUserLocked } from '../users';
import { CHALLENGE_LASTS_MS, isFreshChallenge, newChallenge, spendChallenge } from './challenges';
import { type RelyingParty, requireRelyingParty } from './relyingParty';
import { userHandleOf } from './storedPasskeys';

/** Two requests make a sign-in, so a network gets as many of these as it does codes. */
const NETWORK_ALLOWANCE = { most: 200, windowMs: 15 * MINUTE_MS, refusal: 'Passkeys have been tried too often.' };

function unknownPasskey(): ApiError {
  const message = 'That passkey no longer opens an account. Sign in with a code, then add a new one in Settings.';
  return new ApiError('passkey_refused', message);
}

function refused(): ApiError {
  return new ApiError('passkey_refused', 'That passkey could not be checked. Try again, or sign in with a code.');
}

function countRequest({ db, now }: Context, ip: string): Promise<void> {
  const key = `passkeys from ${networkOf(ip)}`;
  return inTurn(db, key, () => spendAllowance(db, { key, ...NETWORK_ALLOWANCE }, now()));
}

/** Names no credential: the device offers those that it holds, so no address is typed. */
export async function requestOptions(context: Context, ip: string): Promise<RequestOptions> {
  const { id: rpId } = requireRelyingParty(context);
  await countRequest(context, ip);
  const challenge = await newChallenge(context, 'sign in');
  return { challenge, rpId, timeout: CHALLENGE_LASTS_MS, userVerification: 'required' };
}

async function verify(
  party: RelyingParty,
  { id, response: { userHandle, ...response } }: Assertion,
  passkey: Row<'passkeys'>,
): Promise<Pick<Row<'passkeys'>, 'useCounter' | 'isSynced'> & { challenge: string }> {
  if (userHandle && userHandle !== userHandleOf(passkey.userId)) throw new Error('It names another account');
  const challenge = String(decodeClientDataJSON(response.clientDataJSON).challenge);
  const isSynced = parseAuthenticatorData(isoBase64URL.toBuffer(response.authenticatorData)).flags.be;
  // Each device counts a synced passkey's uses apart. A copy of a bound one cannot get by through saying that it is synced.
  const counter = isSynced && passkey.isSynced !== 0 ? 0 : passkey.useCounter;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
    credential: { id, publicKey: isoBase64URL.toBuffer(passkey.publicKey), counter },
    expectedChallenge: challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    requireUserVerification: true,
  });
  if (!verified) throw new Error('The signature is wrong');
  return { useCounter: authenticationInfo.newCounter, isSynced: isSynced ? 1 : 0, challenge };
}

export async function signInWithPasskey(context: Context, assertion: Assertion, ip: string): Promise<SignIn> {
  const { db, now, log } = context;
  const party = requireRelyingParty(context);
  await countRequest(context, ip);
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', assertion.id)
    .executeTakeFirstOrThrow(unknownPasskey);
  const { challenge, ...state } = await verify(party, assertion, passkey).catch((error: Error) => {
    log.warn({ cause: error.message }, 'A passkey was refused');
    throw refused();
  });
  if (!(await isFreshChallenge(context, 'sign in', challenge))) throw refused();

  return withUserLocked(db, passkey.userId, async (trx) => {
    if (!(await spendChallenge(trx, challenge, now()))) throw refused();
    // It may have been removed since it was read.
    await trx
      .updateTable('passkeys')
      .set({ ...state, lastUsedAt: now().toISOString() })
      .where('id', '=', passkey.id)
      .returning('id')
      .executeTakeFirstOrThrow(unknownPasskey);
    const user = await showUser(trx, passkey.userId);
    return { token: await startSession(trx, user.id, now()), user };
  });
}
