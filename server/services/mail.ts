import { createTransport } from 'nodemailer';
import type { MailSettings } from '../settings';
import { SECOND_MS } from '../time';

export type SendPasscode = (email: string, code: string, lastsMinutes: number) => Promise<void>;

const TIMEOUT_MS = 10 * SECOND_MS;

export function mailPasscodes({ smtpUrl, from }: MailSettings): SendPasscode {
  // Nodemailer takes the options of a URL transport from the URL's query.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return async (email, code, lastsMinutes) => {
    await transport.sendMail({
      from,
      to: { name: '', address: email },
      subject: `${code} is your Food Waste Rewards code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${lastsMinutes} minutes. If you did not ask for it, ignore this message.\n`,
    });
  };
}

/** For a trial with no mail server. Live settings always name one. */
export function printPasscodes(print: (line: string) => void): SendPasscode {
  return async (email, code) => print(`Sign-in code for ${email}: ${code}`);
}
