import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { photoForm, uniquePhoto } from '../../../server/testing/inputs/fixtures';
import { dateInZone } from '../../utils/domain/calendarDate';

const blank = () => ({
  records: new Map<string, string>(),
  photos: new Map<string, Buffer>(),
  token: null as string | null,
  tokensToRevoke: [] as string[],
  isFull: false,
  /** As on iOS, where a value is read from memory though it never reached the disk. */
  keepsFailedWrites: false,
  isOnline: true,
  timeZone: 'America/Chicago',
  now: () => new Date(),
  apiUrl: '',
  onConnection: new Set<(isOnline: boolean) => void>(),
  onForeground: new Set<() => void>(),
});

/** What outlives a store: the phone, or the browser that several tabs share. Import it before the store. */
export const device = {
  ...blank(),
  reset: () => Object.assign(device, blank()),
  async takePhoto(bytes?: Buffer) {
    const id = `${randomUUID()}.jpg`;
    device.photos.set(id, bytes ?? (await uniquePhoto()));
    return id;
  },
  setOnline(isOnline: boolean) {
    device.isOnline = isOnline;
    for (const listener of device.onConnection) listener(isOnline);
  },
  comeToForeground() {
    for (const listener of device.onForeground) listener();
  },
  /** Another tab's write, at a moment that the test chooses. Null removes the draft. */
  changeStoredDraft(draftId: string, changes: object | null) {
    const [key, text] = [...device.records].find(([name]) => name.endsWith(`:${draftId}`));
    const record = JSON.parse(text);
    if (!changes) device.records.delete(key);
    else device.records.set(key, JSON.stringify({ ...record, draft: { ...record.draft, ...changes } }));
  },
  storedDrafts: () =>
    [...device.records].filter(([key]) => key.startsWith('draft:')).map(([, text]) => JSON.parse(text).draft),
};

function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...device.records.keys()],
    getItem: async (key) => device.records.get(key) ?? null,
    removeItem: async (key) => void device.records.delete(key),
    async setItem(key, value) {
      if (!device.isFull || device.keepsFailedWrites) device.records.set(key, value);
      if (device.isFull) throw new Error('The disk is full');
    },
  },
}));

vi.mock('../../utils/photos/photoFiles', () => ({
  async photoFormData(id) {
    const bytes = device.photos.get(id);
    if (!bytes) throw new Error('No such photo');
    return photoForm(bytes);
  },
  removeTemporaryPhotos() {},
  // These photos have no age, so all of them count as old.
  photosKeptBefore: async () => [...device.photos.keys()],
  async removePhotos(ids) {
    for (const id of ids) device.photos.delete(id);
  },
}));

vi.mock('../../utils/device/storage/sessionToken', () => ({
  loadToken: async () => device.token,
  saveToken: async (token) => void Object.assign(device, { token }),
  clearToken: async () => void Object.assign(device, { token: null }),
  loadTokensToRevoke: async () => device.tokensToRevoke,
  changeTokensToRevoke: async (change) => void Object.assign(device, { tokensToRevoke: change(device.tokensToRevoke) }),
}));

vi.mock('../../utils/device/connection/connectivity', () => ({
  watchConnection(listener) {
    listener(device.isOnline);
    return subscribe(device.onConnection, listener);
  },
  watchForeground: (listener) => subscribe(device.onForeground, listener),
}));

vi.mock('../../utils/device/deviceDate', () => ({
  deviceTimeZone: () => device.timeZone,
  deviceDateAt: (instant) => dateInZone(instant, device.timeZone),
  deviceToday: () => dateInZone(device.now(), device.timeZone),
}));

vi.mock('../../utils/device/newId', () => ({ newId: () => randomUUID() }));

vi.mock('../../utils/device/settings', () => ({
  APP_CONTACT: 'support@example.com',
  get API_URL() {
    return device.apiUrl;
  },
  get PRODUCT_API_URL() {
    return device.apiUrl;
  },
}));
