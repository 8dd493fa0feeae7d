#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { version } from '../package.json';
import { emailField } from '../src/utils/domain/schemas/account';
import { idField, noteField } from '../src/utils/domain/schemas/fields';
import { runAudit, runSettle } from './admin/auditCommand';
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

function checked(field: z.ZodType<string>): (text: string) => string {
  return (text) => {
    const parsed = field.safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
    return parsed.data;
  };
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
  .argument('<email>', 'the address need not have an account yet', checked(emailField))
  .action((address: string) =>
    withDatabase(async (db) => {
      await addReviewer(db, address, new Date());
      console.log(`${address} is a reviewer.`);
    }),
  );
reviewer
  .command('remove')
  .argument('<email>', 'the account stays, as a shopper', checked(emailField))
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
  .description('check every balance against the ledger; exits with 1 on a mismatch or an account to settle')
  .action(() => withDatabase(runAudit));

cli
  .command('reconcile')
  .description("compare every payout with Airwallex's transfers, then audit; exits with 1 on what it cannot mend")
  .action(async () => {
    const { runReconcile } = await import('./admin/reconcileCommand');
    await withDatabase(runReconcile);
  });

cli
  .command('settle')
  .description('record how an account that the audit names was settled')
  .argument('<account>', 'its id, as the audit prints it', checked(idField))
  .requiredOption(
    '--note <text>',
    'how it was settled, such as the reference of a payment',
    checked(noteField('Say how it was settled.')),
  )
  .action((userId: string, { note }: { note: string }) => withDatabase((db) => runSettle(db, userId, note)));

cli.hook('preAction', loadDotEnv);
cli.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
