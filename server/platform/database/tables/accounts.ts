import type { Generated } from 'kysely';
import type { User } from '../../../../src/utils/domain/schemas/account';
import type { AccountType } from '../../../../src/utils/domain/schemas/payouts';
import type { Timestamp } from '../../time';

type UsersTable = {
  id: string;
  /** Null once the account is erased. */
  email: string | null;
  displayName: string | null;
  role: Generated<User['role']>;
  timeZone: Generated<string>;
  availableCents: Generated<number>;
  pendingCents: Generated<number>;
  /** Airwallex's id for the beneficiary. */
  payoutAccountId: string | null;
  payoutLast4: string | null;
  payoutAccountType: AccountType | null;
  createdAt: Timestamp;
  deletionRequestedAt: Timestamp | null;
  deletedAt: Timestamp | null;
  suspendedAt: Timestamp | null;
  mailsDecisions: Generated<0 | 1>;
};

type PasscodesTable = {
  email: string;
  salt: string;
  codeHash: string;
  /** Of the network that asked for it. */
  networkHash: string;
  /** For each network that tries it. */
  triesAllowed: number;
  expiresAt: Timestamp;
};

export type AccountTables = {
  users: UsersTable;
  /** The names of an account that has changed its name, kept so that erasure finds them. The last has no `until`. */
  heldNames: { id: string; userId: string; name: string; since: Timestamp; until: Timestamp | null };
  passcodes: PasscodesTable;
  /** `guesses` is a JSON list of the last day's wrong guesses at one address. */
  wrongGuesses: { emailHash: string; guesses: string; expiresAt: Timestamp };
  /** `codeKey` is a hash of the code that began it and of its device's id for that sign-in. */
  sessions: { tokenHash: string; userId: string; expiresAt: Timestamp; codeKey: string | null };
  /** Sign-ins that a change of address ended. They open nothing, and let their devices be told why. */
  movedSessions: { tokenHash: string; userId: string };
  formerAddresses: { email: string; userId: string };
  usageCounts: { key: string; used: number; resetsAt: Timestamp };
};
