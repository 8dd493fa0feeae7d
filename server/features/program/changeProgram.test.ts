import { Command } from 'commander';
import { expect, test } from 'vitest';
import { programCommand } from '../../commands/program/programCommand';
import { runCommand } from '../../testing/command';
import { useServer } from '../../testing/useServer';
import { recordsAbout } from '../records/records';

test('program set gives and clears the budget, the address and the links, and records what changed', async () => {
  const server = await useServer();
  await (await server.signIn()).claim();
  const set = (...flags) => runCommand(['program', 'set', ...flags], server.environment);

  const given = await set(
    ...['--budget-cents', '50', '--max-units-per-item', '4', '--support-email', ' Help@Example.com'],
    ...['--terms-url', 'HTTPS://example.com/our terms ', '--privacy-url', 'https://example.com/privacy'],
  );
  expect(given).toEqual({ code: 0, output: expect.stringContaining('use $0.80 of the $0.50 budget.\nThey stand') });
  expect(await server.stranger.ok('GET', '/program')).toMatchObject({
    maxUnitsPerItem: 4,
    supportEmail: 'help@example.com',
    termsUrl: 'https://example.com/our%20terms',
    privacyUrl: 'https://example.com/privacy',
  });

  expect((await set('--budget-cents', '900', '--end', '2001-01-01')).code).toBe(1);
  const cleared = await set(
    ...['--budget-cents', 'none', '--support-email', 'None', '--terms-url', 'none', '--max-units-per-item', '4'],
  );
  expect(cleared.output).toContain('termsUrl: none\nprivacyUrl: https://example.com/privacy\nbudgetCents: none\n');
  await set();
  expect(await recordsAbout(server.context.db, null, 10)).toMatchObject([
    {
      action: 'terms_changed',
      actorLogin: expect.any(String),
      detail:
        'supportEmail help@example.com to none, termsUrl https://example.com/our%20terms to none, budgetCents 50 to none',
    },
    { detail: expect.stringMatching(/^maxUnitsPerItem 1 to 4, .* budgetCents none to 50$/) },
  ]);
});

test.each([
  ['--budget-cents', '500.00', 'whole number'],
  ['--budget-cents', '', 'whole number'],
  ['--max-units-per-item', '0', 'from 1 to 99'],
  ['--support-email', 'help', 'Enter an e-mail address'],
  ['--terms-url', 'example.com/terms', 'whole web address'],
  ['--terms-url', 'javascript:alert(1)', 'whole web address'],
  ['--privacy-url', 'https://me:secret@example.com', 'no password'],
])('%s "%s" is refused: %s', async (flag, value, message) => {
  const cli = new Command().exitOverride().configureOutput({ writeErr() {} });
  programCommand(cli);
  await expect(cli.parseAsync(['program', 'set', flag, value], { from: 'user' })).rejects.toThrow(message);
});
