/**
 * `cancelled` is the shopper's own choice, and no error. `exists`: this device already holds one for the account.
 * `noProvider`: Android has no password manager set up to keep one.
 */
export type PromptProblem = 'cancelled' | 'exists' | 'absent' | 'noProvider' | 'failed';

/** How the system's passkey prompt ended. */
export type Prompted<Answer> = { answer: Answer } | { problem: PromptProblem };
