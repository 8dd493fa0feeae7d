import type { Command } from 'commander';
import { emailField } from '../../../src/utils/domain/schemas/account';
import { tidyLine } from '../../../src/utils/domain/typedText';
import { OperatorError } from '../../platform/operatorError';
import { readSettings } from '../../platform/settings/settings';
import { checked } from '../command';

async function runCheck({ mailTo }: { mailTo?: string }): Promise<void> {
  const settings = readSettings(process.env);
  if (mailTo && !settings.mail) throw new OperatorError('No mail can be sent until SMTP_URL and MAIL_FROM are set.');
  const { checkServices } = await import('./checkServices');
  for (const [service, pending] of checkServices(settings, mailTo)) {
    const finding = await pending;
    if (!finding) console.log(`${service}: not configured.`);
    else if (!finding.mend) console.log(`${service}: OK. ${finding.said}`);
    else {
      console.log(`${service}: FAILED. ${tidyLine(finding.said)}\n  ${finding.mend}`);
      process.exitCode = 1;
    }
  }
}

export function checkCommand(cli: Command): void {
  cli
    .command('check')
    .description('try each configured outside service, moving no money; exits with 1 if one fails')
    .option('--mail-to <address>', 'send a test mail here', checked(emailField))
    .action(runCheck);
}
