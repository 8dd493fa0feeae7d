import { smtpMail, verifySmtp } from '../../platform/services/mail';
import type { MailSettings } from '../../platform/settings/settings';
import { type Finding, withFirewall, wordsOf } from './finding';

const MAIL = {
  subject: 'Food Waste Rewards can send mail',
  text: 'This is a test, sent by the check command. If it went to spam, set up SPF and DKIM for its sender.\n',
};

function adviceFor(error: unknown): string {
  const { code, command, message } = error as Error & { code?: string; command?: string };
  if (code === 'EAUTH')
    return 'Check the user and password in SMTP_URL. Write @ / : # % in them as %40 %2F %3A %23 %25.';
  if (command === 'STARTTLS') {
    return 'The mail server offers no TLS here. Use its STARTTLS port or smtps://, or add ?requireTLS=false to send the password in the clear.';
  }
  if (/certificate/i.test(message))
    return "Use the host name on the server's certificate, or name its issuer's in NODE_EXTRA_CA_CERTS.";
  if (command === 'MAIL FROM') return 'Check that SMTP_URL has a user and password that may send as MAIL_FROM.';
  if (command === 'RCPT TO' || command === 'DATA')
    return 'Check the address, and that the account may send to any address as MAIL_FROM.';
  return withFirewall(error, 'Check the host and port in SMTP_URL. Port 465 needs smtps://, and 587 needs smtp://.');
}

export async function checkMail(settings: MailSettings, to: string | undefined): Promise<Finding> {
  try {
    if (!to) {
      await verifySmtp(settings);
      return { said: 'Connected. No mail was sent: add --mail-to ADDRESS to send one.' };
    }
    if ((await smtpMail(settings)({ to, ...MAIL })) === 'acknowledged') {
      return { said: `The mail server took a mail to ${to}. See that it arrives.` };
    }
    return {
      said: 'The mail server was given the whole mail, and did not answer.',
      mend: 'See whether it arrived. If the server is only slow, add ?socketTimeout=30000 to SMTP_URL.',
    };
  } catch (error) {
    return { said: wordsOf(error), mend: adviceFor(error) };
  }
}
