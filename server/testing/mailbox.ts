import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type Mailbox = {
  smtpUrl: string;
  messages: { to: string; raw: string }[];
  /** The code in the latest message to this address. */
  codeFor(email: string): string;
  /** Runs once a message is kept. The mail server acknowledges when it resolves, and refuses if it rejects. */
  beforeAnswer?: () => Promise<void>;
  stop(): Promise<void>;
};

/** A mail server on loopback that keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Mailbox['messages'] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const raw = await text(stream);
      messages.push(...session.envelope.rcptTo.map(({ address }) => ({ to: address, raw })));
      Promise.resolve(mailbox.beforeAnswer?.()).then(() => done(), done);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    codeFor(email) {
      const raw = messages.findLast(({ to }) => to === email.trim().toLowerCase())?.raw ?? '';
      const code = /^Subject: .*?(\d{6})/m.exec(raw)?.[1];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
