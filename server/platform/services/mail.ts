import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer';
import type { MailSettings } from '../settings/settings';
import { SECOND_MS } from '../time';
import type { SmtpError } from './mailFaults';

/** `unacknowledged`: the mail server was given the whole message and did not answer, so it has probably gone out. */
type Handover = 'acknowledged' | 'unacknowledged';

/** Plain text alone, so nothing that a user wrote can become markup. `id` is the same on every try at one mail. */
export type Mail = { to: string; subject: string; text: string; id?: string };

/** Rejects only when the message surely has not gone out. */
export type SendMail = (mail: Mail) => Promise<Handover>;
export type SendPasscode = (email: string, code: string, lastsMinutes: number) => Promise<Handover>;

type Watched = SendMailOptions & { onWritten?: () => void };

const TIMEOUT_MS = 10 * SECOND_MS;
/** A server may check a mail for long before it answers, and drop one whose sender has hung up. */
const PATIENT_SILENCE_MS = 60 * SECOND_MS;

function transportFor(smtpUrl: string, silenceMs = TIMEOUT_MS): Transporter {
  // Nodemailer takes the options of a URL transport from the URL's query.
  const url = new URL(smtpUrl);
  const timeouts = { connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: silenceMs };
  for (const [option, ms] of Object.entries(timeouts)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(ms));
  }
  // Otherwise anyone between the two could strike STARTTLS from the greeting, and be handed the password.
  if (url.password && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  return createTransport(url.href);
}

/** Connects and signs in, and sends nothing. */
export async function verifySmtp({ smtpUrl }: MailSettings): Promise<void> {
  await transportFor(smtpUrl).verify();
}

export function smtpMail({ smtpUrl, from }: MailSettings, silenceMs?: number): SendMail {
  const transport = transportFor(smtpUrl, silenceMs);
  // Nodemailer's errors do not say how far a message got. It reads the message only once the server has asked for it.
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((stream) => stream.once('end', () => (data as Watched).onWritten?.()));
    done();
  });
  const domain = /@([^\s@<>]+)>?\s*$/.exec(from)?.[1] ?? 'localhost';

  return async ({ to, subject, text, id }) => {
    let isWritten = false;
    const mail: Watched = {
      from,
      to: { name: '', address: to },
      subject,
      text,
      messageId: id && `<${id}@${domain}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
      onWritten() {
        isWritten = true;
      },
    };
    try {
      await transport.sendMail(mail);
      return 'acknowledged';
    } catch (error) {
      if (!isWritten || (error as SmtpError).responseCode) throw error;
      return 'unacknowledged';
    }
  };
}

/** No one is waiting on a notice, so it can wait for a slow answer. */
export function mailNotices(settings: MailSettings): SendMail {
  return smtpMail(settings, PATIENT_SILENCE_MS);
}

export function mailPasscodes(settings: MailSettings): SendPasscode {
  const send = smtpMail(settings);
  return (to, code, lastsMinutes) =>
    send({
      to,
      subject: `${code} is your Food Waste Rewards code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${lastsMinutes} minutes. If you did not ask for it, ignore this message.\n`,
    });
}

/** For a trial with no mail server. Live settings always name one. */
export function printPasscodes(print: (line: string) => void): SendPasscode {
  return async (email, code) => {
    print(`Sign-in code for ${email}: ${code}`);
    return 'acknowledged';
  };
}

export function printMail(print: (line: string) => void): SendMail {
  return async ({ to, subject, text }) => {
    print(`Mail to ${to}: ${subject}\n${text.trimEnd().replace(/^/gm, '  | ')}`);
    return 'acknowledged';
  };
}
