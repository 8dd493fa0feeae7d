import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { domainToASCII } from 'node:url';
import { SMTPServer } from 'smtp-server';

type Received = { subject: string; text: string; headers: string };

export type Mailbox = {
  smtpUrl: string;
  messages: { to: string; raw: string }[];
  /** The latest code that was mailed to this address. */
  codeFor(email: string): string;
  /** Every other message to this address, oldest first. */
  noticesFor(email: string): Received[];
  /** The SMTP code with which each of these addresses is refused. */
  refusals: Map<string, number>;
  /** While set, the answer to every message, as from a provider whose limit is reached. */
  limit?: [code: number, words: string];
  limitedCount: number;
  /** While set, every connection is turned away. */
  isDown: boolean;
  /** Runs once a message is kept. The mail server acknowledges when it resolves, and refuses if it rejects. */
  beforeAnswer?: () => Promise<void>;
  stop(): Promise<void>;
};

function decode(raw: string): Received {
  const [headers = '', body = ''] = raw.split(/\r\n\r\n(.*)/s);
  const encoding = /^Content-Transfer-Encoding: (\S+)/im.exec(headers)?.[1];
  const unquoted = (): string =>
    body.replaceAll('=\r\n', '').replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16)));
  const bytes =
    encoding === 'base64'
      ? Buffer.from(body, 'base64')
      : Buffer.from(encoding === '7bit' ? body : unquoted(), 'latin1');
  const subject = /^Subject: (.*)/m.exec(headers.replace(/\r\n[ \t]/g, ' '))?.[1] ?? '';
  return { subject, text: bytes.toString().replaceAll('\r\n', '\n'), headers };
}

function isPasscode({ subject }: Received): boolean {
  return /^\d{6} is your/.test(subject);
}

/** The library decodes an xn-- domain. */
function asSent(address: string): string {
  return address.replace(/[^@]*$/, domainToASCII);
}

function smtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** A mail server on loopback that keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Mailbox['messages'] = [];
  const mailTo = (email: string): Received[] =>
    messages.filter(({ to }) => to === email.trim().toLowerCase()).map(({ raw }) => decode(raw));
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(mailbox.isDown ? smtpError(421, 'Not available') : null),
    onRcptTo({ address }, _session, done) {
      const code = mailbox.refusals.get(asSent(address));
      done(code ? smtpError(code, `<${address}> is not taken`) : null);
    },
    async onData(stream, session, done) {
      const raw = await text(stream);
      if (mailbox.limit) {
        mailbox.limitedCount++;
        return done(smtpError(...mailbox.limit));
      }
      messages.push(...session.envelope.rcptTo.map(({ address }) => ({ to: asSent(address), raw })));
      Promise.resolve(mailbox.beforeAnswer?.()).then(() => done(), done);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    noticesFor: (email) => mailTo(email).filter((mail) => !isPasscode(mail)),
    refusals: new Map(),
    limitedCount: 0,
    isDown: false,
    codeFor(email) {
      const code = mailTo(email).findLast(isPasscode)?.subject.slice(0, 6);
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
