#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError } from 'commander';
import { version } from '../package.json';
import { emailField } from '../src/utils/domain/schemas/account';
import { runAudit } from './admin/auditCommand';
import { canBeginDatabase, setProgram, withTermFlags } from './admin/programCommand';
import { describeDatabase, openDatabase } from './app/openDatabase';
import type { Db } from './database/tables';
import { loadDotEnv } from './dotEnv';
import { OperatorError } from './operatorError';
import { readStorageSettings } from './settings';
import { addReviewer, removeReviewer } from './users/users';

async function withDatabase(work: (db: Db) => Promise<void>, { mustExist = true } = {}): Promise<void> {
  const settings = readStorageSettings(process.env);
  const onMade = (): void => console.log('There was no database, so a new one has been made.');
  const db = await openDatabase(settings, new Date(), { mustExist, onMade });
  // Run from the wrong folder, a command finds no .env and so another database.
  console.log(`Database: ${describeDatabase(settings)} (${settings.mode})`);
  await work(db).finally(() => db.destroy());
}

function email(text: string): string {
  const parsed = emailField.safeParse(text);
  if (!parsed.success) throw new InvalidArgumentError('Use an e-mail address, like name@example.com.');
  return parsed.data;
}

const cli = new Command('food-waste-rewards').version(version);

cli
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    // Loaded here, so that the other commands start without the web server and the image library.
    const { serve } = await import('./admin/serveCommand');
    await serve(fileURLToPath(new URL('../web', import.meta.url)));
  });

const reviewer = cli.command('reviewer').description('choose who reviews submissions');
reviewer
  .command('add')
  .argument('<email>', 'the address need not have an account yet', email)
  .action((address: string) =>
    withDatabase(async (db) => {
      await addReviewer(db, address, new Date());
      console.log(`${address} is a reviewer.`);
    }),
  );
reviewer
  .command('remove')
  .argument('<email>', 'the account stays, as a shopper', email)
  .action((address: string) =>
    withDatabase(async (db) => {
      console.log(`${address} ${(await removeReviewer(db, address)) ? 'is no longer' : 'was not'} a reviewer.`);
    }),
  );

withTermFlags(cli.command('program').description("set the program's dates and terms").command('set'))
  .description('change the given terms, and print them all')
  .action((flags) => withDatabase((db) => setProgram(db, flags), { mustExist: !canBeginDatabase(flags) }));

cli
  .command('audit')
  .description('check every balance against the ledger; exits with 1 on a mismatch')
  .action(() => withDatabase(runAudit));

cli.hook('preAction', loadDotEnv);
cli.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
