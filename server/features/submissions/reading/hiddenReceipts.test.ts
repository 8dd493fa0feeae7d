import { describe, expect, test, vi } from 'vitest';
import { WorkerError } from '../../../platform/workers/tasks';
import { photoFilesOf } from '../../../testing/database/storedText';
import { withUserLocked } from '../../accounts/users';
import { eraseAccount } from '../../erasure/deletion';
import { readers } from '../../reading/asking/readers';
import { BLANK_RECEIPT } from '../../reading/stored/storedForms';
import {
  BOUGHT_ON,
  claimPaper,
  crashReader,
  drawPapers,
  RETYPED,
  readingJobs,
  sweepHourly,
  useReaders,
  useScene,
} from '../testing/papers';
import { printedReading } from '../testing/printedReading';

useReaders();
const { morning, morningAgain, evening } = await drawPapers();

const approve = (reviewer, { id }, body) => reviewer.tryToApprove({ id }, body);

const MORNING = printedReading({ date: BOUGHT_ON, time: '09:10', card: '7391', member: '555000111222' });

async function isClaimed(shopper) {
  const photoKey = await shopper.upload(morningAgain);
  const request = await shopper.claimRequest({ receipt: { ...RETYPED.receipt, photoKey } });
  await shopper.ok('POST', '/receipts/read', { photoKey });
  return (await shopper.send('POST', '/claims', request)).body.code === 'duplicate_receipt';
}

describe('an account that is deleted while a paid receipt of its own is unread', () => {
  async function closingScene() {
    const scene = await useScene();
    const { server, first, reviewer } = scene;
    await server.setProgram({ minPayoutCents: 50 });
    await first.addBankDetails();
    const claim = await claimPaper(first, morning);
    crashReader();
    await approve(reviewer, claim, { despiteUnread: true });
    expect(await first.ok('DELETE', '/me', { confirm: 'DELETE' })).toEqual({ status: 'closing' });
    await sweepHourly(server, 2);
    return scene;
  }

  test('keeps that photo alone until it is read, so that the receipt is not paid again', async () => {
    const { server, second } = await closingScene();
    expect(await photoFilesOf(server)).toHaveLength(1);
    vi.mocked(readers.run).mockResolvedValue(MORNING);
    await sweepHourly(server, 2);
    expect(await photoFilesOf(server)).toEqual([]);
    expect(await isClaimed(second)).toBe(true);
  });

  test('loses it at erasure, read or not', async () => {
    const { server, first } = await closingScene();
    const { db, now } = server.context;
    await withUserLocked(db, first.user.id, (trx) => eraseAccount(trx, first.user.id, now()));
    await sweepHourly(server, 2);
    expect([await photoFilesOf(server), await readingJobs(db).execute()]).toEqual([[], []]);
  });
});

describe('a photo that crashes the reader hides no other photo of its receipt', () => {
  /** The second photo is of a paid receipt. */
  async function claimBehindBadPhoto({ server, first, second, reviewer }) {
    const run = vi.spyOn(readers, 'run').mockResolvedValue(MORNING);
    const paid = await claimPaper(first, morning, { receipt: RETYPED.receipt });
    await approve(reviewer, paid);
    const [photoKey, twinKey] = [await second.upload(evening), await second.upload(morningAgain)];
    const twin = await server.context.photoStore.read(twinKey);
    run.mockImplementation(async (name, jpeg) => {
      if (name === 'receipt' && twin.equals(jpeg)) return MORNING;
      throw new WorkerError('crashed', 'The reader crashed.');
    });
    return second.claim({ receipt: { photoKey, morePhotoKeys: [twinKey] } });
  }

  test('from an approval', async () => {
    const scene = await useScene();
    const claim = await claimBehindBadPhoto(scene);
    expect((await approve(scene.reviewer, claim, { despiteUnread: true })).body.code).toBe('possible_duplicate');
  });

  test('or from the queue', async () => {
    const scene = await useScene();
    await claimBehindBadPhoto(scene);
    await sweepHourly(scene.server, 5);
    const [{ marks }] = (await scene.reviewer.ok('GET', '/review/queue')).items;
    expect(marks).toEqual(expect.arrayContaining(['same_receipt', 'unread']));
  });
});

test('a photo that was skimmed as a part of a long receipt is known by its own reading, once it has one', async () => {
  const { first, second } = await useScene();
  const skimmed = { whole: BLANK_RECEIPT, sections: [BLANK_RECEIPT, BLANK_RECEIPT] };
  vi.spyOn(readers, 'run').mockImplementation(async (name) => (name === 'longReceipt' ? skimmed : MORNING));
  const photoKey = await first.upload(morning);
  await first.ok('POST', '/receipts/read', { photoKey: await first.upload(evening), morePhotoKeys: [photoKey] });
  await first.ok('POST', '/receipts/read', { photoKey });
  await first.claim({ receipt: { photoKey } });
  expect(await isClaimed(second)).toBe(true);
});
