import { expect, test } from 'vitest';
import { HOUR_MS } from '../../platform/time';
import { runCommand } from '../command';
import { useServer } from '../useServer';

async function sweepHourly(server, hours) {
  for (let hour = 0; hour < hours; hour++) {
    await server.sweep();
    server.clock.advance(HOUR_MS);
  }
}

test("a damaged submission is set aside by name, stops no one else's marks, and is taken up once it is mended", async () => {
  const server = await useServer();
  const { db } = server.context;
  const [reviewer, damaged] = [await server.reviewer(), await (await server.signIn()).shelfie()];
  const items = await db.deleteFrom('items').returningAll().execute();
  const sound = await (await server.signIn()).claim();
  const marksOf = async ({ id }) =>
    (await reviewer.ok('GET', '/review/queue')).items.find((row) => row.id === id).marks;

  await server.sweep();
  expect(await marksOf(sound)).toEqual(['unconfirmed']);

  await sweepHourly(server, 6);
  const errors = server.logLines.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50);
  expect(errors).toContainEqual(expect.objectContaining({ subject: damaged.id, msg: 'A job has been set aside' }));
  expect((await runCommand(['audit'], server.environment)).output).toMatch(new RegExp(`Set aside.*${damaged.id}`));

  await db.insertInto('items').values(items).execute();
  await sweepHourly(server, 8);
  expect(await marksOf(damaged)).toEqual(['unconfirmed']);
  expect((await runCommand(['audit'], server.environment)).output).not.toContain('Set aside');
});

test("damaged counts of one submission stop no one else's figures, on the screen or in the report", async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const damaged = await shopper.claim();
  await server.sweep();
  await server.context.db.updateTable('countedSubmissions').set({ facts: '["pend' }).execute();
  for (const { id } of [damaged, await shopper.claim(), await shopper.claim()]) {
    await reviewer.approve({ id });
  }

  expect((await reviewer.ok('GET', '/figures')).claims).toMatchObject({ approved: 2 });
  const { output } = await runCommand(['report'], server.environment);
  expect(output).toMatch(/Claims +1 +2 +0/);
  expect(output).toMatch(new RegExp(`could not be counted.*${damaged.id}`, 's'));
});
