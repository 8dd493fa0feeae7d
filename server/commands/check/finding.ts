/** What came of trying one service. `mend` is set when it failed, and says what to do. */
export type Finding = { said: string; mend?: string };

/** With its cause, since `fetch` says only that it failed. */
export function wordsOf(error: unknown): string {
  const { name, message, cause } = error as Error;
  const words = name === 'Error' || name === 'TypeError' ? message : `${name}: ${message}`;
  return cause instanceof Error ? `${words} (${wordsOf(cause)})` : words;
}

const SILENCE =
  /\bE(CONNREFUSED|CONNRESET|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)\b|\b(Timeout|Abort)Error\b|UND_ERR_(CONNECT_TIMEOUT|SOCKET)|no answer|due to timeout/;

function isSilence(error: unknown): boolean {
  const { name, message, code, cause } = error as NodeJS.ErrnoException;
  return SILENCE.test(`${name} ${code} ${message}`) || (cause instanceof Error && isSilence(cause));
}

/** A firewall is suspected only when nothing answered. */
export function withFirewall(error: unknown, mend: string): string {
  return isSilence(error) ? `${mend} Nothing answered, so check the firewall too.` : mend;
}

/** The advice of the first pattern that the error's words match. */
export function failure(error: unknown, advice: [sign: RegExp, mend: string][], otherwise: string): Finding {
  const said = wordsOf(error);
  return { said, mend: advice.find(([sign]) => sign.test(said))?.[1] ?? withFirewall(error, otherwise) };
}
