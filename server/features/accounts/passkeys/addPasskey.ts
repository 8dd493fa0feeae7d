import { randomUUID } from 'node:crypto';
import { verifyRegistrationResponse, type WebAuthnCredential } from '@simplewebauthn/server';
import { decodeAttestationObject, decodeClientDataJSON, isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import type { User } from '../../../../src/utils/domain/schemas/account';
import type { CreationOptions, Passkey, Registration } from '../../../../src/utils/domain/schemas/passkeys';
import type { Context } from '../../../platform/context';
import type { Db, Row } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { queueNotice } from '../../notices/queue';
import { type Caller, requireStillSignedIn } from '../signIn/sessions';
import { spendDailyAllowance } from '../usage/allowances';
import { requireOpenAccount, withUserLocked } from '../users';
import { CHALLENGE_LASTS_MS, isFreshChallenge, newChallenge, spendChallenge } from './challenges';
import { type RelyingParty, requireRelyingParty } from './relyingParty';
import { passkeysOf, userHandleOf } from './storedPasskeys';

const PASSKEYS_PER_ACCOUNT = 10;
/** Each one sends a mail. */
const ADDED_PER_DAY = 20;
/** COSE's numbers for ES256 and RS256. Every authenticator has one of them. */
const ALGORITHMS = [-7, -257];

// Never a 401, which the app takes for the end of its sign-in.
function notAdded(): ApiError {
  return new ApiError('invalid', 'That passkey could not be checked, so it was not added. Try again.');
}

async function requireRoom(db: Db, userId: string): Promise<Row<'passkeys'>[]> {
  const passkeys = await passkeysOf(db, userId);
  if (passkeys.length < PASSKEYS_PER_ACCOUNT) return passkeys;
  throw new ApiError('invalid', `An account can have ${PASSKEYS_PER_ACCOUNT} passkeys. Remove one first.`);
}

export async function creationOptions(context: Context, user: User): Promise<CreationOptions> {
  const { id } = requireRelyingParty(context);
  const passkeys = await requireRoom(context.db, user.id);
  return {
    challenge: await newChallenge(context, `add for ${user.id}`),
    rp: { id, name: 'Food Waste Rewards' },
    user: { id: userHandleOf(user.id), name: user.email, displayName: user.displayName ?? user.email },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    timeout: CHALLENGE_LASTS_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ type: 'public-key', id: credentialId })),
    authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
    attestation: 'none',
  };
}

/**
 * None is asked for, but on iOS the app's library has a security key give one. It is taken out unread, as a browser
 * would do, since to check a certificate the library would fetch whatever address that names.
 */
function withoutAttestation(attestationObject: string): string {
  const authData = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject)).get('authData');
  const entries = Object.entries({ fmt: 'none', attStmt: new Map(), authData });
  return isoBase64URL.fromBuffer(isoCBOR.encode(new Map(entries)));
}

async function verify(
  party: RelyingParty,
  { id, response: given }: Registration,
): Promise<{ credential: WebAuthnCredential; isSynced: boolean; challenge: string }> {
  const response = { ...given, attestationObject: withoutAttestation(given.attestationObject) };
  const challenge = String(decodeClientDataJSON(response.clientDataJSON).challenge);
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
    expectedChallenge: challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    requireUserVerification: true,
    supportedAlgorithmIDs: ALGORITHMS,
  });
  if (registrationInfo?.credential.id !== id) throw new Error('The attestation does not bear out the credential');
  return {
    credential: registrationInfo.credential,
    isSynced: registrationInfo.credentialDeviceType === 'multiDevice',
    challenge,
  };
}

export async function addPasskey(
  context: Context,
  caller: Caller,
  registration: Registration,
  name: string,
): Promise<Passkey> {
  const { db, now, log } = context;
  const { user } = caller;
  const { credential, isSynced, challenge } = await verify(requireRelyingParty(context), registration).catch(
    (error: Error) => {
      log.warn({ cause: error.message }, 'A new passkey was refused');
      throw notAdded();
    },
  );
  if (!(await isFreshChallenge(context, `add for ${user.id}`, challenge))) throw notAdded();

  return withUserLocked(db, user.id, async (trx, locked) => {
    requireOpenAccount(locked);
    await requireStillSignedIn(trx, caller);
    await requireRoom(trx, user.id);
    if (!(await spendChallenge(trx, challenge, now()))) throw notAdded();
    await spendDailyAllowance({ db: trx, now }, user, { noun: 'new passkey', most: ADDED_PER_DAY });
    await queueNotice(trx, { kind: 'passkey', userId: user.id, subject: name }, now());
    return trx
      .insertInto('passkeys')
      .values({
        id: randomUUID(),
        userId: user.id,
        credentialId: credential.id,
        publicKey: isoBase64URL.fromBuffer(credential.publicKey),
        useCounter: credential.counter,
        isSynced: isSynced ? 1 : 0,
        name,
        createdAt: now().toISOString(),
      })
      .onConflict((conflict) => conflict.column('credentialId').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(notAdded);
  });
}
