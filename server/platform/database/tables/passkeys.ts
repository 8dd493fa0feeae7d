import type { Timestamp } from '../../time';

type PasskeysTable = {
  id: string;
  userId: string;
  /** The authenticator's own id for it, and its key in COSE form, both in base64url. */
  credentialId: string;
  publicKey: string;
  /** Rises at each use where the authenticator counts, which shows up a copied key. */
  useCounter: number;
  /** Whether it can be on several devices, as it last said. Null for one that 0.2.0 stored, until it is used. */
  isSynced: 0 | 1 | null;
  /** Where it was made, such as "Chrome on Android". */
  name: string;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
};

export type PasskeyTables = {
  passkeys: PasskeysTable;
  /** One row, with which every process signs its challenges. */
  challengeKey: { secret: string };
  spentChallenges: { challenge: string; expiresAt: Timestamp };
};
