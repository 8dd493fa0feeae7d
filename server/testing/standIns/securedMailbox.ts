import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const MAIL_PASSWORD = 'p@ss/w#rd';

export type SecuredMailbox = {
  urlWith(password: string): string;
  /** For NODE_EXTRA_CA_CERTS. */
  certificateFile: string;
  /** Each time that a password was sent, whether the connection was encrypted. */
  signIns: boolean[];
  recipients: string[];
};

/** A mail server on loopback that asks for STARTTLS and a password, with a certificate of its own. */
export async function useSecuredMailbox(changes: SMTPServerOptions = {}): Promise<SecuredMailbox> {
  const folder = mkdtempSync(join(tmpdir(), 'mail-certificate-'));
  const making =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key -out cert';
  execFileSync('openssl', making.split(' '), { cwd: folder, stdio: 'ignore' });
  const [signIns, recipients]: [boolean[], string[]] = [[], []];
  const server = new SMTPServer({
    key: readFileSync(join(folder, 'key')),
    cert: readFileSync(join(folder, 'cert')),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      signIns.push(secure);
      done(password === MAIL_PASSWORD ? null : new Error('Invalid login'), { user: username });
    },
    onData(stream, { envelope }, done) {
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      stream.resume().on('end', done);
    },
    ...changes,
  });
  // A client that distrusts the certificate hangs up.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    rmSync(folder, { recursive: true });
  });
  const { port } = server.server.address() as AddressInfo;
  return {
    urlWith: (password) => `smtp://rewards:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    certificateFile: join(folder, 'cert'),
    signIns,
    recipients,
  };
}
