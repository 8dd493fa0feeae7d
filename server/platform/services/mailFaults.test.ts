import { expect, test } from 'vitest';
import { faultOf } from './mailFaults';

test.each([
  ['over quota', 'DATA', '550 5.4.5 Daily user sending quota exceeded. - gsmtp'],
  ['over quota', 'DATA', '550-5.4.5 Daily user sending limit exceeded.\n550 5.4.5 For more information'],
  ['over quota', 'DATA', '454 Throttling failure: Daily message quota exceeded'],
  ['over quota', 'DATA', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException'],
  ['over quota', 'DATA', '552 Message would take you over your relay quota of 500'],
  ['over quota', 'DATA', '450 Your account reached its email quota limit.'],
  ['over quota', 'RCPT TO', '550 User me@example.com has exceeded its 24-hour sending limit.'],
  ['over quota', 'AUTH PLAIN', '451 Authentication failed: Maximum credits exceeded'],
  ['throttled', 'DATA', '454 Throttling failure: Maximum sending rate exceeded'],
  ['throttled', 'DATA', '432 4.3.2 Concurrent connections limit exceeded.'],
  ['throttled', 'RCPT TO', '550 Domain example.com has exceeded the max emails per hour'],
  ['outage', 'DATA', '421 Closing down'],
  ['outage', 'MAIL FROM', '550 5.7.1 Not your address'],
  ['deferred', 'RCPT TO', '452 4.2.2 The email account that you tried to reach is over quota'],
  ['deferred', 'RCPT TO', '450 4.2.1 The user you are trying to contact is receiving mail at too high a rate limit'],
  ['deferred', 'RCPT TO', '450 Greylisted, try again in a minute'],
  ['refused', 'RCPT TO', '552 Mailbox has exceeded its mail quota'],
  ['refused', 'DATA', '552 5.3.4 Message size exceeds the limit'],
  ['refused', 'RCPT TO', '550 5.1.1 <daily-limit@example.com>: no such user'],
])('%s, at %s: %s', (fault, command, response) => {
  expect(faultOf({ command, response, responseCode: Number.parseInt(response, 10) })).toBe(fault);
});
