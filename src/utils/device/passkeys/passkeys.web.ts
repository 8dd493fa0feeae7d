import { allowsPasskeys } from '../../domain/account/passkeyOrigin';
import type { Assertion, CreationOptions, Registration, RequestOptions } from '../../domain/schemas/passkeys';
import type { Prompted, PromptProblem } from './passkeyPrompt';

type Library = typeof import('@simplewebauthn/browser');

// For privacy, a browser gives one error for a prompt that was closed, timed out or found nothing.
const PROBLEMS: Record<string, PromptProblem> = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'exists',
};

let loaded: Library | undefined;

async function loadLibrary(): Promise<Library> {
  loaded = await import('@simplewebauthn/browser');
  return loaded;
}

export function passkeyOrigin(): string | null {
  return typeof PublicKeyCredential === 'function' && allowsPasskeys(location.origin) ? location.origin : null;
}

/** Safari before 17.4 opens its prompt only within a tap, which leaves no time for a download. */
export function preparePasskeys(): void {
  loadLibrary().catch(() => {});
}

function outcomeOf<Answer>(prompt: (library: Library) => Promise<Answer>): Promise<Prompted<Answer>> {
  return (loaded ? prompt(loaded) : loadLibrary().then(prompt)).then(
    (answer) => ({ answer }),
    ({ name }: Error) => ({ problem: PROBLEMS[name] ?? 'failed' }),
  );
}

export function createPasskey(optionsJSON: CreationOptions): Promise<Prompted<Registration>> {
  return outcomeOf(({ startRegistration }) => startRegistration({ optionsJSON }));
}

export function getPasskey(optionsJSON: RequestOptions): Promise<Prompted<Assertion>> {
  return outcomeOf(({ startAuthentication }) => startAuthentication({ optionsJSON }));
}
