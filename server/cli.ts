#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../package.json';
import { auditCommand, settleCommand } from './admin/auditCommand';
import { checkCommand } from './admin/checkCommand';
import { demoCommand } from './admin/demoCommand';
import { exportCommand } from './admin/exportCommand';
import { photosCommand } from './admin/photosCommand';
import { programCommand } from './admin/programCommand';
import { reconcileCommand } from './admin/reconcileCommand';
import { reportCommand } from './admin/reportCommand';
import { reviewerCommand } from './admin/reviewerCommand';
import { userCommand } from './admin/userCommand';
import { loadDotEnv } from './dotEnv';
import { OperatorError } from './operatorError';

const cli = new Command('food-waste-rewards').version(version);

cli
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    // Loaded here, so that the other commands start without the web server and the image library.
    const { serve } = await import('./admin/serveCommand');
    await serve(fileURLToPath(new URL('../web', import.meta.url)));
  });

programCommand(cli);
reviewerCommand(cli);
userCommand(cli);
auditCommand(cli);
reconcileCommand(cli);
settleCommand(cli);
reportCommand(cli);
exportCommand(cli);
checkCommand(cli);
demoCommand(cli);
photosCommand(cli);

cli.hook('preAction', loadDotEnv);
cli.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
