import { Passkey, type PasskeyError } from 'react-native-passkey';
import { allowsPasskeys } from '../../domain/account/passkeyOrigin';
import type { Assertion, CreationOptions, Registration, RequestOptions } from '../../domain/schemas/passkeys';
import { API_URL } from '../settings';
import type { Prompted, PromptProblem } from './passkeyPrompt';

const PROBLEMS: Record<string, PromptProblem> = {
  UserCancelled: 'cancelled',
  CredentialAlreadyExists: 'exists',
  NoCredentials: 'absent',
  NoCreateOption: 'noProvider',
};

/** The origin whose passkeys this device could use, or null if it can use none. */
export function passkeyOrigin(): string | null {
  const origin = API_URL.toLowerCase();
  return Passkey.isSupported() && origin.startsWith('https:') && allowsPasskeys(origin) ? origin : null;
}

export function preparePasskeys(): void {}

function outcomeOf<Answer>(prompt: Promise<Answer>): Promise<Prompted<Answer>> {
  return prompt.then(
    (answer) => ({ answer }),
    ({ error }: PasskeyError) => ({ problem: PROBLEMS[error] ?? 'failed' }),
  );
}

export function createPasskey(options: CreationOptions): Promise<Prompted<Registration>> {
  return outcomeOf(Passkey.create(options));
}

export function getPasskey(options: RequestOptions): Promise<Prompted<Assertion>> {
  return outcomeOf(Passkey.get(options));
}
