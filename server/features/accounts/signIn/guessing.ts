import type { Row } from '../../../platform/database/tables';
import { sha256 } from '../../../platform/hash';
import { DAY_MS } from '../../../platform/time';

// A guess is one typed code compared with one mailed code, and is right once in a million.

/** At one e-mail address in any 24 hours, from all networks together. This alone bounds an attacker's chance. */
const GUESSES_A_DAY = 100;
/** One network's share of them, so that it cannot use up the owner's. */
const GUESSES_A_DAY_FROM_A_NETWORK = 20;
/** These keep the codes that strangers ask for from crowding out the owner's, or making a typing slip costly. */
const CODES_TRIED_OF_A_NETWORK = 2;
const CODES_TRIED_AT_ONCE = 4;

type Passcode = Row<'passcodes'>;

/** `salt` names the code that it was compared with. */
export type WrongGuess = { networkHash: string; salt: string; atMs: number };

type Attempt = { code: string; networkHash: string; atMs: number };

export type Verdict =
  | { is: 'right'; salt: string }
  | { is: 'wrong'; areTriesUsedUp: boolean; wrongGuesses: WrongGuess[] }
  | { is: 'barred'; waitMs: number };

/** A phone can change network between asking and typing, so other networks' codes are tried after its own. */
function likeliestFirst(passcodes: Passcode[], networkHash: string): Passcode[] {
  const newestFirst = passcodes.toSorted((a, b) => b.expiresAt.localeCompare(a.expiresAt));
  const rankInNetwork = (passcode: Passcode): number =>
    newestFirst.filter((other) => other.networkHash === passcode.networkHash).indexOf(passcode);
  const isOwn = (passcode: Passcode): number => Number(passcode.networkHash === networkHash);
  return newestFirst
    .filter((passcode) => rankInNetwork(passcode) < CODES_TRIED_OF_A_NETWORK)
    .sort((a, b) => isOwn(b) - isOwn(a))
    .slice(0, CODES_TRIED_AT_ONCE);
}

/** When `guesses`, oldest first, will number fewer than `most`. */
function roomAtMs(guesses: WrongGuess[], most: number): number {
  return (guesses.at(-most)?.atMs ?? -Infinity) + DAY_MS;
}

/** Judges a typed code against an address's unexpired codes, given the wrong guesses on record for that address. */
export function judge({ code, networkHash, atMs }: Attempt, passcodes: Passcode[], recorded: WrongGuess[]): Verdict {
  // One that is dated far ahead was recorded by a wrong clock.
  const all = recorded.filter((guess) => Math.abs(atMs - guess.atMs) < DAY_MS);
  const own = all.filter((guess) => guess.networkHash === networkHash);
  const room = Math.min(GUESSES_A_DAY - all.length, GUESSES_A_DAY_FROM_A_NETWORK - own.length);
  if (room <= 0) {
    const untilMs = Math.max(roomAtMs(all, GUESSES_A_DAY), roomAtMs(own, GUESSES_A_DAY_FROM_A_NETWORK));
    return { is: 'barred', waitMs: untilMs - atMs };
  }

  const triesLeft = ({ salt, triesAllowed }: Passcode): number =>
    triesAllowed - own.filter((guess) => guess.salt === salt).length;
  const candidates = likeliestFirst(passcodes, networkHash);
  const tried = candidates.filter((passcode) => triesLeft(passcode) > 0).slice(0, room);
  const match = tried.find(({ salt, codeHash }) => sha256(salt + code) === codeHash);
  if (match) return { is: 'right', salt: match.salt };

  const [likeliest] = candidates;
  return {
    is: 'wrong',
    areTriesUsedUp: likeliest !== undefined && triesLeft(likeliest) <= 1,
    wrongGuesses: [...all, ...tried.map(({ salt }) => ({ networkHash, salt, atMs }))],
  };
}
