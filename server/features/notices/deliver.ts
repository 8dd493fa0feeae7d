import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/hash';
import { faultOf, type MailFault, type SmtpError } from '../../platform/services/mailFaults';
import type { Timestamp } from '../../platform/time';
import type { Addressee, Letter } from './letters';
import { countMail } from './pace';
import { advanceCents, toAdvance } from './toldOfMoney';

/** What became of a notice. `needless`: it is no longer true, or has no one to go to. `until`: it is to wait. */
export type Outcome = 'sent' | 'needless' | MailFault | { until: Timestamp };

export async function findAddressee({ db, publicUrl }: Context, userId: string): Promise<Addressee> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .select(advanceCents)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const program = await db.selectFrom('program').selectAll().executeTakeFirstOrThrow();
  return { user, advance: toAdvance(user.advanceCents), program, publicUrl };
}

/** `key` names what is told, so that a mailbox can see that a second try at it is the same mail. */
export async function deliver(context: Context, to: string, letter: Letter, key: string): Promise<Outcome> {
  const { sendMail, log } = context;
  const text = `${letter.paragraphs.filter(Boolean).join('\n\n')}\n`;
  try {
    const handover = await sendMail({ to, subject: letter.subject, text, id: sha256(key).slice(0, 32) });
    // A server that is slow once is slow each time, so another try would only bring its reader the mail again.
    if (handover === 'unacknowledged') log.warn('The mail server took a notice and did not acknowledge it');
    await countMail(context, 'notice');
    return 'sent';
  } catch (error) {
    // The mail server's own words often quote the address, which the log must not outlive its account with.
    const { code, responseCode, command } = error as SmtpError;
    log.warn({ code, responseCode, command }, 'A notice could not be mailed');
    const fault = faultOf(error);
    await countMail(context, fault);
    return fault;
  }
}

export async function deliverTo(context: Context, to: Addressee, letter: Letter, key: string): Promise<Outcome> {
  const { supportEmail } = to.program;
  const paragraphs = [
    ...letter.paragraphs,
    supportEmail && `Questions? Write to ${supportEmail}.`,
    'Food Waste Rewards',
  ];
  return to.user.email ? deliver(context, to.user.email, { ...letter, paragraphs }, key) : 'needless';
}
