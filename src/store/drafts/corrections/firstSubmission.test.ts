import { describe, expect, test } from 'vitest';
import {
  api,
  DAY_MS,
  detailsEdited,
  device,
  eventually,
  itemEdited,
  submissionsOf,
  useApp,
} from '../../testing/testApp';

const NOON = { startAt: '2027-03-10T12:00:00Z' };

async function changeTerms({ app, server }, terms: object) {
  await server.setProgram(terms);
  await app.dispatch(api.endpoints.getHome.initiate(undefined, { forceRefetch: true }));
}

test.each([
  ['its own receipt', {}, 280],
  ['a mended total', { total: '45' }, 280],
  ['a retaken photo', { isRetaken: true }, 280],
  ['another receipt', { total: '45', isRetaken: true }, 140],
])('once the percent is halved, a correction with %s is estimated as it is priced', async (_, change, rewardCents) => {
  const world = await useApp();
  const { app, shopper } = world;
  const claim = await shopper.claim();
  await changeTerms(world, { rewardPercent: 10 });
  const draftId = app.correct(claim, '14');
  if (change.total) app.dispatch(detailsEdited({ draftId, changes: { total: change.total } }));
  if (change.isRetaken) await app.addPhoto(draftId, 'receipt');
  expect(app.rows()).toMatchObject([{ rewardCents }]);
  const id = app.submit(draftId);
  await app.hasNoDrafts();
  expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents }]);
});

describe("a Shelfie's correction that is sent after its best-by date", () => {
  async function correctLate(bestByDate: string) {
    const world = await useApp(NOON);
    const { app, server, shopper } = world;
    const draftId = app.correct(await shopper.shelfie(), '2.99');
    app.dispatch(itemEdited({ draftId, itemId: draftId, changes: { bestByDate } }));
    await changeTerms(world, { shelfieRewardCents: 10 });
    device.setOnline(false);
    const id = app.submit(draftId);
    const estimate = app.rows()[0].rewardCents;
    server.clock.advance(5 * DAY_MS);
    device.setOnline(true);
    return { ...world, id, estimate };
  }

  test('is taken, for the reward that it had', async () => {
    const { app, shopper, id, estimate } = await correctLate('2027-03-11');
    await eventually(() => expect(app.rows().map(({ message }) => message)).toEqual([]));
    expect([estimate, await submissionsOf(shopper)]).toMatchObject([25, [{ id, rewardCents: 25 }]]);
  });

  test('is not said to have lost that reward when it is refused', async () => {
    const { app } = await correctLate('2027-03-14');
    const message = expect.stringMatching(/^Not eligible: 4 days before/);
    await eventually(() => expect(app.rows()).toMatchObject([{ status: 'refused', message }]));
  });
});
