// biome-ignore-all assist/source/organizeImports: the fake device must be in place before the store loads.
import { device } from './fakeDevice';
import { expect, onTestFinished, vi } from 'vitest';
import type { Account } from '../../../server/testing/account';
import { upcNumber } from '../../../server/testing/inputs/fixtures';
import type { TestServer, TestServerOptions } from '../../../server/testing/testServer';
import { useServer } from '../../../server/testing/useServer';
import { deviceToday } from '../../utils/device/deviceDate';
import { addDays } from '../../utils/domain/calendarDate';
import { api } from '../api/api';
import { signInApi } from '../api/signInApi';
import { submissionsApi } from '../api/submissionsApi';
import type { PhotoRole } from '../../utils/domain/submissions/submissionPhotos';
import { startCorrection } from '../drafts/corrections/correctionActions';
import { startDraft } from '../drafts/draftActions';
import { selectDraftRows } from '../drafts/shown/draftRows';
import { detailsEdited, itemEdited, photoAdded } from '../drafts/draftsSlice';
import { draftOpened } from '../drafts/readings/readingsSlice';
import { submitDraft } from '../outbox/outboxActions';
import { startApp } from '../startApp';
import { createAppStore } from '../store';
import { startFlakyNetwork } from './flakyNetwork';

export { device };
export { api };
export * from '../drafts/corrections/correctionActions';
export * from '../drafts/corrections/secondClaims';
export * from '../drafts/draftActions';
export * from '../drafts/draftsSlice';
export { notListedIn } from '../drafts/shown/draftRows';
export { readingStatus } from '../drafts/readings/readings';
export * from '../drafts/readings/readingsSlice';
export * from '../outbox/outboxActions';
export { signOut } from '../session/sessionActions';

export const SHOPPER = 'shopper@example.com';
export const OTHER = 'other@example.com';
export const DAY_MS = 86_400_000;
export const ITEM = 'item';

const YOGURT = { productName: 'Greek yogurt', price: '4' };
let draftsFilled = 0;

export function eventually(check: () => unknown) {
  return vi.waitFor(check, { timeout: 30_000, interval: 10 });
}

export async function submissionsOf(account: Account) {
  return (await account.ok<{ items: { id: string }[] }>('GET', '/submissions')).items;
}

/** Launches the app on the fake device. Two at once are two browser tabs. */
async function openApp(server: TestServer) {
  const store = createAppStore();
  const { dispatch, getState, subscribe } = store;
  const close = dispatch(startApp());
  onTestFinished(close);
  /** Resolves once every save asked for so far is done. */
  const saved = () => dispatch((_dispatch, _getState, { keeper }) => keeper.load());
  await eventually(() => expect(getState().session.isStarting).toBe(false));
  await saved();

  const rows = () => selectDraftRows(getState());

  async function addPhoto(draftId: string, role: PhotoRole, itemId: string | null = null, bytes?: Buffer) {
    const photoId = await device.takePhoto(bytes);
    dispatch(photoAdded({ draftId, role, itemId, photoId }));
    return photoId;
  }

  /** Opening another draft keeps this one's photos from being read, as when it was made offline. */
  function startUnread(kind: 'claim' | 'shelfie') {
    const draftId = dispatch(startDraft(kind));
    dispatch(draftOpened('another'));
    return draftId;
  }

  return {
    addPhoto,
    dispatch,
    getState,
    subscribe,
    saved,
    rows,
    draft: (draftId: string) => getState().drafts.byId[draftId],
    async close() {
      close();
      await saved();
    },
    async signIn(email = SHOPPER) {
      await dispatch(signInApi.endpoints.requestCode.initiate({ email })).unwrap();
      await dispatch(signInApi.endpoints.verifyCode.initiate({ email, code: server.mailbox.codeFor(email) })).unwrap();
      await eventually(() => expect(getState().session.user?.timeZone).toBe(device.timeZone));
      await saved();
    },
    /** Subscribes as the Home screen does. */
    showHome: () => dispatch(submissionsApi.endpoints.getHome.initiate()),
    /** A finished draft for one $4.00 item, two days before its best-by date. The item's id is ITEM. */
    async fillDraft({ receiptBytes, daysAgo = 0 }: { receiptBytes?: Buffer; daysAgo?: number } = {}) {
      const draftId = startUnread('claim');
      const purchaseDate = addDays(deviceToday(), -daysAgo);
      await addPhoto(draftId, 'receipt', null, receiptBytes);
      const changes = { ...YOGURT, barcode: upcNumber(++draftsFilled), bestByDate: addDays(purchaseDate, 2) };
      // Two claims with one date and total would wait for the reader.
      const total = `${9 + draftsFilled}.48`;
      dispatch(detailsEdited({ draftId, changes: { storeName: 'Corner Market', purchaseDate, total } }));
      dispatch(itemEdited({ draftId, itemId: ITEM, changes }));
      for (const role of ['barcode', 'date'] as const) await addPhoto(draftId, role, ITEM);
      await saved();
      return draftId;
    },
    /** A finished Shelfie of an item whose best-by date is tomorrow. */
    async fillShelfie() {
      const draftId = startUnread('shelfie');
      for (const role of ['shelf', 'barcode'] as const) await addPhoto(draftId, role, draftId);
      const changes = { ...YOGURT, barcode: upcNumber(0), bestByDate: addDays(deviceToday(), 1) };
      dispatch(itemEdited({ draftId, itemId: draftId, changes }));
      dispatch(detailsEdited({ draftId, changes: { storeName: 'Corner Market' } }));
      await saved();
      return draftId;
    },
    /** Asks for a submission as its detail does. */
    look: ({ kind, id }) =>
      dispatch(submissionsApi.endpoints.getSubmission.initiate({ kind, id }, { forceRefetch: true })),
    /** Opens a correction of the submission, and gives its first item this price. */
    correct(submission, price: string) {
      const draftId = dispatch(startCorrection(submission));
      dispatch(itemEdited({ draftId, itemId: getState().drafts.byId[draftId].items[0].id, changes: { price } }));
      return draftId;
    },
    /** Gives the id under which the server will store it. */
    submit(draftId: string) {
      dispatch(submitDraft(draftId));
      return getState().drafts.byId[draftId].submissionId;
    },
    hasFailedToSend: (draftId: string) => eventually(() => expect(getState().outbox.setbacks[draftId]).toBeDefined()),
    hasNoDrafts: () => eventually(() => expect(rows()).toEqual([])),
  };
}

/** A real server, a new device, and the app signed in as SHOPPER. `shopper` is that account, seen from outside. */
export async function useApp(options?: TestServerOptions) {
  const server = await useServer(options);
  const network = await startFlakyNetwork(server.url, () => device.isOnline);
  onTestFinished(network.stop);
  device.reset();
  draftsFilled = 0;
  Object.assign(device, { apiUrl: network.url, now: server.clock.now });

  const app = await openApp(server);
  await app.signIn();
  await app.showHome();
  return { server, network, app, shopper: await server.signIn(SHOPPER), openApp: () => openApp(server) };
}
