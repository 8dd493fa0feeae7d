import { describe, expect, test } from 'vitest';
import {
  deleteDraft,
  detailsEdited,
  device,
  draftOpened,
  eventually,
  ITEM,
  itemEdited,
  itemRemoved,
  photoRead,
  recallDraft,
  saveDraftsAgain,
  submissionsOf,
  submitDraft,
  useApp,
} from '../../testing/testApp';

describe('two browser tabs', () => {
  test("keep each other's drafts, and see them on coming to the front", async () => {
    const { app, openApp } = await useApp();
    const otherTab = await openApp();
    const ids = [await app.fillDraft(), await otherTab.fillDraft()];
    expect(device.storedDrafts().map(({ id }) => id)).toEqual(ids);

    await app.dispatch(deleteDraft(ids[0]));
    await app.saved();
    device.comeToForeground();
    for (const tab of [app, otherTab]) await eventually(() => expect(tab.rows()).toMatchObject([{ id: ids[1] }]));
  });

  test('that both hold a waiting draft make one claim and leave nothing behind', async () => {
    const { app, openApp, shopper } = await useApp();
    device.setOnline(false);
    app.dispatch(submitDraft(await app.fillDraft()));
    await app.saved();
    const otherTab = await openApp();
    expect(otherTab.rows()).toMatchObject([{ status: 'waiting' }]);

    device.setOnline(true);
    await Promise.all([app.hasNoDrafts(), otherTab.hasNoDrafts()]);
    await Promise.all([app.saved(), otherTab.saved()]);
    expect((await shopper.balances()).pendingCents).toBe(80);
    expect(device.storedDrafts()).toEqual([]);
  });
});

// No news passes between these tabs, so each acts on what it last loaded, as a real one does for a moment.
describe("a tab that has not heard of the other's change", () => {
  async function useTwoTabs() {
    const { app, openApp, network, shopper } = await useApp();
    const draftId = await app.fillDraft();
    const otherTab = await openApp();
    const photo = otherTab.draft(draftId).photos.find(({ role }) => role === 'date');
    const reading = { bestByDate: null, printed: 'BEST BY' };
    async function readInOtherTab() {
      otherTab.dispatch(photoRead({ draftId, photo, photoIds: [photo.id], reading }));
      await otherTab.saved();
    }
    return { app, otherTab, network, shopper, draftId, reading, readInOtherTab };
  }

  test('does not undo Submit with a reading', async () => {
    const { app, otherTab, shopper, draftId, readInOtherTab } = await useTwoTabs();
    device.setOnline(false);
    const id = app.submit(draftId);
    await app.saved();
    await readInOtherTab();
    expect(otherTab.draft(draftId)).toMatchObject({ submissionId: id, delivery: { state: 'queued' } });

    device.setOnline(true);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
  });

  test('does not bring back a draft that has been sent', async () => {
    const { app, otherTab, draftId, readInOtherTab } = await useTwoTabs();
    app.submit(draftId);
    await app.hasNoDrafts();
    await app.saved();
    await readInOtherTab();
    expect([device.storedDrafts(), otherTab.rows()]).toEqual([[], []]);
  });

  test('does not bring one back by trying a failed save again', async () => {
    const { app, otherTab, draftId, readInOtherTab } = await useTwoTabs();
    device.isFull = true;
    await readInOtherTab();
    device.isFull = false;
    app.submit(draftId);
    await app.hasNoDrafts();
    await app.saved();
    await otherTab.dispatch(saveDraftsAgain());
    expect([device.storedDrafts(), otherTab.rows()]).toEqual([[], []]);
  });

  test('keeps what was typed there beside its own changes', async () => {
    const { app, otherTab, draftId, reading, readInOtherTab } = await useTwoTabs();
    app.dispatch(itemEdited({ draftId, itemId: ITEM, changes: { price: '5' } }));
    await app.saved();
    otherTab.dispatch(detailsEdited({ draftId, changes: { total: '12' } }));
    await readInOtherTab();
    await app.saved();

    for (const draft of [app.draft(draftId), otherTab.draft(draftId), ...device.storedDrafts()]) {
      expect(draft).toMatchObject({ total: '12', items: [{ price: '5' }], photos: [{}, {}, { reading }] });
    }
  });

  test('leaves the photos of a draft that was submitted there', async () => {
    const { app, otherTab, draftId } = await useTwoTabs();
    device.setOnline(false);
    app.submit(draftId);
    await app.saved();
    otherTab.dispatch(itemRemoved({ draftId, itemId: ITEM }));
    await otherTab.saved();
    expect([device.photos.size, otherTab.draft(draftId).items.length]).toEqual([3, 1]);
  });

  test('submits under the id that the draft already has', async () => {
    const { app, otherTab, network, shopper, draftId } = await useTwoTabs();
    const reply = network.holdReply('POST /claims');
    const id = app.submit(draftId);
    await reply.isHeld;
    otherTab.submit(draftId);
    await otherTab.hasNoDrafts();
    reply.release();
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
  });

  test('does not send a draft that was taken back there', async () => {
    const { app, network, draftId } = await useTwoTabs();
    // With nothing left to upload, the request is the next step.
    app.dispatch(draftOpened(draftId));
    await eventually(() => expect(app.draft(draftId).photos.every(({ key }) => key)).toBe(true));
    const stopWatching = app.subscribe(() => {
      if (app.getState().outbox.sendingId !== draftId) return;
      stopWatching();
      device.changeStoredDraft(draftId, { delivery: { state: 'reopened' } });
    });
    app.submit(draftId);

    await eventually(() => expect(app.draft(draftId)?.delivery).toEqual({ state: 'reopened' }));
    await eventually(() => expect(app.getState().outbox.sendingId).toBeNull());
    expect(network.count('POST /claims')).toBe(0);
  });

  test.each([
    ['edit', recallDraft, {}],
    ['delete', deleteDraft, { submissionId: 'resubmitted' }],
  ])('does not %s a draft whose request has just left there', async (_purpose, takeBack, changes) => {
    const { otherTab, draftId } = await useTwoTabs();
    device.setOnline(false);
    otherTab.submit(draftId);
    await otherTab.saved();
    const stopWatching = otherTab.subscribe(() => {
      if (otherTab.draft(draftId).delivery.state !== 'reopened') return;
      stopWatching();
      device.changeStoredDraft(draftId, { ...changes, delivery: { state: 'posted' } });
    });

    expect(await otherTab.dispatch(takeBack(draftId))).toBe('unknown');
    expect(otherTab.rows()).toMatchObject([{ message: expect.stringContaining('may already have arrived') }]);
  });

  test('says that a draft was sent if it went there while being taken back', async () => {
    const { app, otherTab, network, draftId } = await useTwoTabs();
    const reply = network.holdReply('POST /claims');
    app.submit(draftId);
    await reply.isHeld;
    const stopWatching = otherTab.subscribe(() => {
      if (otherTab.draft(draftId).delivery.state !== 'recalling') return;
      stopWatching();
      device.changeStoredDraft(draftId, null);
    });

    expect(await otherTab.dispatch(recallDraft(draftId))).toBe('sent');
    expect(device.storedDrafts()).toEqual([]);
    reply.release();
  });
});
