import { z } from 'zod';
import { timestamp } from './fields';

const UNREADABLE = 'That is not what a passkey gives.';

function bytesField(mostBytes: number): z.ZodString {
  return z
    .string(UNREADABLE)
    .regex(/^[\w-]+$/, UNREADABLE)
    .max(Math.ceil((mostBytes * 4) / 3), UNREADABLE);
}

// WebAuthn's own limit.
const credentialIdField = bytesField(1023);
const publicKeyType = z.literal('public-key');
const required = z.literal('required');

/** `origin` is null, and `platforms` empty, where the server is not set up for passkeys. */
export const passkeySupportSchema = z.object({
  origin: z.string().nullable(),
  platforms: z.array(z.enum(['web', 'ios', 'android'])),
});

// The next four are WebAuthn's JSON forms, cut down to what browsers and both phones agree on.

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeyType, alg: z.int() })),
  timeout: z.int(),
  excludeCredentials: z.array(z.object({ type: publicKeyType, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.literal(true),
    userVerification: required,
  }),
  attestation: z.literal('none'),
});

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.int(),
  userVerification: required,
});

export const registrationSchema = z.object({
  id: credentialIdField,
  response: z.object({ clientDataJSON: bytesField(4096), attestationObject: bytesField(8192) }, UNREADABLE),
});

export const assertionSchema = z.object({
  id: credentialIdField,
  response: z.object(
    {
      clientDataJSON: bytesField(4096),
      authenticatorData: bytesField(4096),
      signature: bytesField(1024),
      userHandle: z.string(UNREADABLE).nullish(),
    },
    UNREADABLE,
  ),
});

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timestamp,
  lastUsedAt: timestamp.nullable(),
});

export const passkeyListSchema = z.object({ items: z.array(passkeySchema) });

export type PasskeySupport = z.infer<typeof passkeySupportSchema>;
export type CreationOptions = z.infer<typeof creationOptionsSchema>;
export type RequestOptions = z.infer<typeof requestOptionsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
export type Passkey = z.infer<typeof passkeySchema>;
export type PasskeyList = z.infer<typeof passkeyListSchema>;
