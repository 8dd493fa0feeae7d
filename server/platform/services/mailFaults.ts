/**
 * Whose fault a failure is. `deferred` and `refused` are about one mail, and the server may still take the others.
 * `over quota` and `throttled` are about the sender: too many in a day or more, or too many just now.
 */
export type MailFault = 'outage' | 'over quota' | 'throttled' | 'deferred' | 'refused';

export type SmtpError = { code?: string; responseCode?: number; response?: string; command?: string };

const CLOSING_DOWN = 421;

/** A refusal often quotes the address, whose words anyone can choose. */
const QUOTED_ADDRESS = /\S*@\S*/g;
// Providers share no code for their limits, so their words count too.
const ABOUT_A_LIMIT = /quota|limit|exceed|too many|throttl/i;
const RECIPIENTS_LIMIT = /^\d{3}[ -]([45]\.2\.[1-3]|5\.3\.4)\b|mailbox|inbox|storage|disk|size|over.?quota|receiving/i;
const SENDERS_QUOTA = /^\d{3}[ -]5\.(4\.5|1\.90|7\.23[23])\b|SubmissionQuotaExceeded/i;
const LONG_PERIOD = /daily|monthly|\b(day|today|month)\b|24.hour|credits|(sending|relay|e?mail|message) quota/i;
const SHORT_PERIOD = /\brate\b|rate.?limit|throttl|too many|concurrent|sending limit|second|minute|hour/i;

function sendersLimitIn(response: string): MailFault | null {
  const words = response.replace(QUOTED_ADDRESS, '');
  if (SENDERS_QUOTA.test(words)) return 'over quota';
  if (!ABOUT_A_LIMIT.test(words) || RECIPIENTS_LIMIT.test(words)) return null;
  if (LONG_PERIOD.test(words)) return 'over quota';
  return SHORT_PERIOD.test(words) ? 'throttled' : null;
}

export function faultOf(error: unknown): MailFault {
  const { code, responseCode, response = '', command } = error as SmtpError;
  // Nodemailer itself turns down an address that it cannot write.
  if (!responseCode) return code === 'EENVELOPE' ? 'refused' : 'outage';
  const limit = sendersLimitIn(response);
  if (limit) return limit;
  if (responseCode === CLOSING_DOWN || (command !== 'RCPT TO' && command !== 'DATA')) return 'outage';
  return responseCode < 500 ? 'deferred' : 'refused';
}
