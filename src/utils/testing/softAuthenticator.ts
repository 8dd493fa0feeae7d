import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { Assertion, CreationOptions, Registration, RequestOptions } from '../domain/schemas/passkeys';

const FLAGS = { present: 0x01, verified: 0x04, synced: 0x18, holdsCredential: 0x40 };

type Cbor = Parameters<typeof isoCBOR.encode>[0];

/** How one answer departs from an honest device's. */
type Quirks = {
  origin?: string;
  rpId?: string;
  isVerified?: boolean;
  isSynced?: boolean;
  counter?: number;
  /** Of an attestation, whose certificate is then one that cannot be read. */
  format?: string;
};

const sha256 = (data: string | Buffer): Buffer => createHash('sha256').update(data).digest();
const cbor = (entries: [string | number, Cbor][]): Buffer => Buffer.from(isoCBOR.encode(new Map(entries)));

function coseKey(publicKey: KeyObject): Buffer {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const bytes = (text: string): Uint8Array => new Uint8Array(Buffer.from(text, 'base64url'));
  return cbor([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, bytes(x)],
    [-3, bytes(y)],
  ]);
}

function authenticatorData(rpId: string, { isVerified = true, counter = 0, ...quirks }: Quirks, flag = 0): Buffer {
  const tail = Buffer.alloc(5);
  tail.writeUInt8(FLAGS.present | (isVerified ? FLAGS.verified : 0) | (quirks.isSynced ? FLAGS.synced : 0) | flag);
  tail.writeUInt32BE(counter, 1);
  return Buffer.concat([sha256(quirks.rpId ?? rpId), tail]);
}

/** One passkey with a real key. Like those that phones sync, it does not count its uses. */
export class SoftAuthenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private userHandle?: string;

  constructor(
    private readonly origin: string,
    readonly id: string = randomBytes(16).toString('base64url'),
  ) {}

  private clientData(type: string, challenge: string, { origin = this.origin }: Quirks): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  create({ challenge, rp, user }: CreationOptions, quirks: Quirks = {}): Registration {
    this.userHandle = user.id;
    const id = Buffer.from(this.id, 'base64url');
    const [model, idLength] = [Buffer.alloc(16), Buffer.from([0, id.length])];
    const head = authenticatorData(rp.id, quirks, FLAGS.holdsCredential);
    const attestation = cbor([
      ['fmt', quirks.format ?? 'none'],
      ['attStmt', new Map(quirks.format ? [['x5c', [new Uint8Array(randomBytes(64))]]] : [])],
      ['authData', new Uint8Array(Buffer.concat([head, model, idLength, id, coseKey(this.keys.publicKey)]))],
    ]);
    const clientDataJSON = this.clientData('webauthn.create', challenge, quirks).toString('base64url');
    return { id: this.id, response: { clientDataJSON, attestationObject: attestation.toString('base64url') } };
  }

  get({ challenge, rpId }: RequestOptions, quirks: Quirks = {}): Assertion {
    const [data, clientData] = [authenticatorData(rpId, quirks), this.clientData('webauthn.get', challenge, quirks)];
    const signature = sign('sha256', Buffer.concat([data, sha256(clientData)]), this.keys.privateKey);
    return {
      id: this.id,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: data.toString('base64url'),
        signature: signature.toString('base64url'),
        userHandle: this.userHandle,
      },
    };
  }
}
