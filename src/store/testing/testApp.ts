// biome-ignore-all assist/source/organizeImports: the fake device must be in place before the store loads.
import { device } from './fakeDevice';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import type { Account } from '../../../server/testing/account';
import { upcNumber } from '../../../server/testing/fixtures';
import type { TestServer, TestServerOptions } from '../../../server/testing/testServer';
import { useServer } from '../../../server/testing/useServer';
import { deviceToday } from '../../utils/device/deviceDate';
import { addDays } from '../../utils/domain/calendarDate';
import { api } from '../api/api';
import { signInApi } from '../api/signInApi';
import { submissionsApi } from '../api/submissionsApi';
import { startDraft } from '../drafts/draftActions';
import { selectDraftRows } from '../drafts/draftRows';
import { itemEdited, receiptEdited } from '../drafts/draftsSlice';
import { startApp } from '../startApp';
import { createAppStore } from '../store';
import { startFlakyNetwork } from './flakyNetwork';

export { device };
export { api };
export * from '../drafts/draftActions';
export * from '../drafts/draftsSlice';
export { receiptValues, productNameOf } from '../drafts/draftValues';
export { signOut } from '../session/sessionActions';

export const SHOPPER = 'shopper@example.com';
export const OTHER = 'other@example.com';
export const DAY_MS = 86_400_000;

export function eventually(check: () => unknown) {
  return vi.waitFor(check, { timeout: 30_000, interval: 10 });
}

export async function submissionsOf(account: Account) {
  return (await account.ok<{ items: { id: string }[] }>('GET', '/submissions')).items;
}

/** Launches the app on the fake device. Two at once are two browser tabs. */
async function openApp(server: TestServer) {
  const store = createAppStore();
  const { dispatch, getState } = store;
  const close = dispatch(startApp());
  onTestFinished(close);
  /** Resolves once every save asked for so far is done. */
  const saved = () => dispatch((_dispatch, _getState, { keeper }) => keeper.load());
  await eventually(() => expect(getState().session.isStarting).toBe(false));
  await saved();

  const rows = () => selectDraftRows(getState());
  return {
    dispatch,
    getState,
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
    /** A finished draft for one $4.00 item, two days before its best-by date. */
    async fillDraft({ receiptBytes }: { receiptBytes?: Buffer } = {}) {
      const draftId = dispatch(startDraft());
      const today = deviceToday();
      const photoId = await device.takePhoto(receiptBytes);
      const receipt = { photoId, storeName: 'Corner Market', purchaseDate: today, total: '10.48' };
      const item = {
        barcode: upcNumber(1),
        productName: 'Greek yogurt',
        price: '4',
        bestByDate: addDays(today, 2),
        upcPhotoId: await device.takePhoto(),
        datePhotoId: await device.takePhoto(),
      };
      dispatch(receiptEdited({ draftId, changes: receipt }));
      dispatch(itemEdited({ draftId, itemId: randomUUID(), changes: item }));
      await saved();
      return draftId;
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
  Object.assign(device, { apiUrl: network.url, now: server.clock.now });

  const app = await openApp(server);
  await app.signIn();
  await app.showHome();
  return { server, network, app, shopper: await server.signIn(SHOPPER), openApp: () => openApp(server) };
}
