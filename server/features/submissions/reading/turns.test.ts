import { expect, test, vi } from 'vitest';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { useGate } from '../../../testing/gate';
import { readers } from '../../reading/asking/readers';
import { readPhoto } from '../../reading/asking/readPhoto';
import { useReaders, useScene } from '../testing/papers';
import { readingSweep } from './photoReading';

useReaders();

const label = await drawLabel({ rows: ['GREEK YOGURT'] });
const FOR_EVER = () => new AbortController().signal;

/** Readings that someone waits for are held until the gate opens. Gives the turn of each that has begun. */
function holdAwaitedReadings() {
  const gate = useGate();
  const run = vi.spyOn(readers, 'run').mockImplementation(async (_sought, _jpeg, turn) => {
    if (!turn.isBackground) await gate.hold();
    return { findings: { barcode: null, dates: [] } };
  });
  return { gate, turns: () => run.mock.calls.map(([, , turn]) => turn) };
}

test("a mailbox's aliases have one photo read at a time, in a turn that they share", async () => {
  const { server, first } = await useScene();
  const aliases = [await server.signIn('pat+1@example.com'), await server.signIn('pat+2@example.com')];
  const keys = await Promise.all([...aliases, first].map((shopper) => shopper.upload(label)));
  const { gate, turns } = holdAwaitedReadings();
  const read = (key) => readPhoto(server.context, key, 'date', FOR_EVER());
  const readings = [read(keys[0])];
  await gate.reached;
  readings.push(read(keys[1]), read(keys[2]));
  await vi.waitUntil(() => turns().some(({ userId }) => userId === first.user.id));
  expect(turns()).toMatchObject([
    { sharesTurnWith: expect.arrayContaining([aliases[1].user.id]) },
    { userId: first.user.id },
  ]);
  gate.open();
  expect(await Promise.all(readings)).toEqual(['done', 'done', 'done']);
});

test("one request for many shoppers' photos has one read at a time", async () => {
  const { server, first, second, reviewer } = await useScene();
  const keys = await Promise.all([first, second, reviewer].map((shopper) => shopper.upload(label)));
  const { gate, turns } = holdAwaitedReadings();
  const wait = FOR_EVER();
  const readings = keys.slice(0, 2).map((key) => readPhoto(server.context, key, 'date', wait));
  await gate.reached;
  readings.push(readPhoto(server.context, keys[2], 'date', FOR_EVER()));
  await vi.waitUntil(() => turns().some(({ userId }) => userId === reviewer.user.id));
  expect(turns()).toHaveLength(2);
  gate.open();
  expect(await Promise.all(readings)).toEqual(['done', 'done', 'done']);
});

test('the background does not queue behind all that a shopper asks to have read', async () => {
  const { server, first } = await useScene();
  await first.claim({ items: [{ datePhotoKey: await first.upload(label) }] });
  const photoKey = await first.upload(label);
  const { gate, turns } = holdAwaitedReadings();
  const asked = readPhoto(server.context, photoKey, 'date', FOR_EVER());
  await gate.reached;
  const sweep = readingSweep.run(server.context);
  await expect.poll(turns, { timeout: 10_000 }).toMatchObject([{ isBackground: false }, { isBackground: true }]);
  gate.open();
  await Promise.all([asked, sweep]);
});
