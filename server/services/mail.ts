import { createTransport, type SendMailOptions } from 'nodemailer';
import type { MailSettings } from '../settings';
import { SECOND_MS } from '../time';

/** `unacknowledged`: the mail server was given the whole message and did not answer, so it has probably gone out. */
type Handover = 'acknowledged' | 'unacknowledged';

/** Rejects only when the message surely has not gone out. */
export type SendPasscode = (email: string, code: string, lastsMinutes: number) => Promise<Handover>;

type Watched = SendMailOptions & { onWritten?: () => void };

const TIMEOUT_MS = 10 * SECOND_MS;

export function mailPasscodes({ smtpUrl, from }: MailSettings): SendPasscode {
  // Nodemailer takes the options of a URL transport from the URL's query.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  // Nodemailer's errors do not say how far a message got. It reads the message only once the server has asked for it.
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((stream) => stream.once('end', () => (data as Watched).onWritten?.()));
    done();
  });

  return async (email, code, lastsMinutes) => {
    let isWritten = false;
    const mail: Watched = {
      from,
      to: { name: '', address: email },
      subject: `${code} is your Food Waste Rewards code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${lastsMinutes} minutes. If you did not ask for it, ignore this message.\n`,
      onWritten() {
        isWritten = true;
      },
    };
    try {
      await transport.sendMail(mail);
      return 'acknowledged';
    } catch (error) {
      if (!isWritten || (error as { responseCode?: number }).responseCode) throw error;
      return 'unacknowledged';
    }
  };
}

/** For a trial with no mail server. Live settings always name one. */
export function printPasscodes(print: (line: string) => void): SendPasscode {
  return async (email, code) => {
    print(`Sign-in code for ${email}: ${code}`);
    return 'acknowledged';
  };
}
