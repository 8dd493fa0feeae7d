/** What came of trying one service. `mend` is set when it failed, and says what to do. */
export type Finding = { said: string; mend?: string };

/** With its cause, since `fetch` says only that it failed. */
export function wordsOf(error: unknown): string {
  const { name, message, cause } = error as Error;
  const words = name === 'Error' || name === 'TypeError' ? message : `${name}: ${message}`;
  return cause instanceof Error ? `${words} (${wordsOf(cause)})` : words;
}

/** The advice of the first pattern that the error's words match. */
export function failure(error: unknown, advice: [sign: RegExp, mend: string][], otherwise: string): Finding {
  const said = wordsOf(error);
  return { said, mend: advice.find(([sign]) => sign.test(said))?.[1] ?? otherwise };
}
