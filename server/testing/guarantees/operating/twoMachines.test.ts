import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { drawReceipt } from '../../../commands/drawn/receiptPicture';
import { createStorage, POSTGRES_URL } from '../../database/storage';
import { useSeaweed, WEED } from '../../standIns/seaweed';
import { useServer } from '../../useServer';
import { expectWholeClaim, useProcesses } from '../support/processes';

const { serve, expectAuditToAgree } = useProcesses();
const PATIENTLY = { timeout: 90_000, interval: 200 };

test.skipIf(!POSTGRES_URL || !WEED)(
  'a claim sent to one machine is read, reviewed and paid through another, while the first is killed and restarted',
  { timeout: 300_000 },
  async () => {
    const seaweed = await useSeaweed();
    const scene = await useServer({ environment: seaweed.environment, paysByItself: true });
    await scene.setProgram({ minPayoutCents: 1 });
    const [shopper, reviewer] = [await scene.signIn(), await scene.reviewer()];
    await scene.pause();
    const disks = await Promise.all([createStorage(''), createStorage('')]);
    for (const disk of disks) onTestFinished(disk.remove);
    const [firstMachine, secondMachine] = disks.map((disk) => ({ ...scene.environment, ...disk.environment }));
    const [first, second] = await Promise.all([serve(firstMachine), serve(secondMachine)]);

    const photoKey = await shopper.at(first.url).upload(await drawReceipt({ date: shopper.today() }));
    const reading = () => shopper.at(second.url).ok('POST', '/receipts/read', { photoKey });
    await expect.poll(reading, PATIENTLY).toMatchObject({ totalCents: 1048 });
    const claim = await shopper.at(first.url).claim({ receipt: { photoKey, totalCents: 1048 } });
    await first.stop('SIGKILL');

    const desk = reviewer.at(second.url);
    await expectWholeClaim(desk, claim);
    await desk.ok('GET', `/review/${claim.id}`);
    const approve = async () => (await desk.tryToApprove(claim)).status;
    await expect.poll(approve, PATIENTLY).toBe(200);

    const restarted = await serve(firstMachine);
    await shopper.at(restarted.url).addBankDetails();
    await restarted.stop('SIGKILL');
    const [payout, again] = await Promise.all([shopper.at(second.url).withdraw(), serve(firstMachine)]);
    const payouts = () => shopper.at(again.url).payouts();
    await expect.poll(payouts, PATIENTLY).toMatchObject([{ id: payout.id, amountCents: 80, status: 'paid' }]);
    expect(scene.airwallex.books.transfers()).toMatchObject([{ request_id: payout.id }]);
    await expectWholeClaim(shopper.at(again.url), claim);

    expect(await seaweed.paths()).toHaveLength(3);
    for (const { environment } of disks) expect(await readdir(`${environment.DATA_DIR}/photos`)).toEqual([]);
    await expectAuditToAgree(secondMachine);
  },
);
