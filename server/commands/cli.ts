#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../package.json';
import { OperatorError } from '../platform/operatorError';
import { loadDotEnv } from '../platform/settings/dotEnv';
import { backupCommands } from './backup/backupCommands';
import { checkCommand } from './check/checkCommand';
import { demoCommand } from './demo/demoCommand';
import { exportCommand } from './figures/exportCommand';
import { reportCommand } from './figures/reportCommand';
import { auditCommand, settleCommand } from './money/auditCommand';
import { payoutCommand } from './money/payoutCommand';
import { reconcileCommand } from './money/reconcileCommand';
import { photosCommand } from './photosCommand';
import { programCommand } from './program/programCommand';
import { reviewerCommand } from './program/reviewerCommand';
import { userCommand } from './user/userCommand';

const cli = new Command('food-waste-rewards').version(version);

cli
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    // Loaded here, so that the other commands start without the web server and the image library.
    const { serve } = await import('./serveCommand');
    await serve(fileURLToPath(new URL('../web', import.meta.url)));
  });

programCommand(cli);
reviewerCommand(cli);
userCommand(cli);
auditCommand(cli);
reconcileCommand(cli);
settleCommand(cli);
payoutCommand(cli);
reportCommand(cli);
exportCommand(cli);
checkCommand(cli);
demoCommand(cli);
photosCommand(cli);
backupCommands(cli);

cli.hook('preAction', loadDotEnv);
cli.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
