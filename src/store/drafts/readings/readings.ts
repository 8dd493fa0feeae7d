import type { BarcodeReading, DateReading, ReceiptReading } from '../../../utils/domain/schemas/photos';
import type { PhotoRole } from '../../../utils/domain/submissions/submissionPhotos';
import { type SessionClient, sessionClient } from '../../api/http';
import type { RootState } from '../../rootReducer';
import type { AppThunk } from '../../types';
import { claimOnReceipt } from '../corrections/claimedReceipt';
import { isInOutbox } from '../delivery';
import { type Draft, type DraftPhoto, photoSchema } from '../draft';
import { devicePhotoIds, photoName, readTogether } from '../draftPhotos';
import { photoRead, uploadsChanged } from '../draftsSlice';
import { seenOn } from '../shown/draftRewards';
import { type Asking, askingChanged, askingKey, isReadingReceipt, type Progress } from './readingsSlice';

const ROUTES: Record<PhotoRole, string> = {
  receipt: '/receipts/read',
  barcode: '/barcodes/read',
  date: '/dates/read',
  shelf: '/dates/read',
};

// One item's photos. A draft that was made offline may have a hundred, which would starve the one on the screen.
const MOST_AT_ONCE = 3;

export type ReadingStatus = Progress | { state: 'offline' };

const READING: Progress = { state: 'reading' };
const READ: Progress = { state: 'read' };
const FAILED: Progress = { state: 'failed' };
const LATE: Asking = { state: 'late' };
const OFFLINE: ReadingStatus = { state: 'offline' };

export function readingStatus(
  { readings, connection }: Pick<RootState, 'readings' | 'connection'>,
  draft: Draft,
  photo: DraftPhoto,
): ReadingStatus {
  if (readTogether(draft, photo)[0]?.reading) return READ;
  if (!connection.isOnline) return OFFLINE;
  const asking = readings.asked[askingKey(draft, photo)] ?? READING;
  if (asking.state === 'late') return READING;
  // The answer was not taken in, as when another tab had just submitted the draft.
  return asking.state === 'read' ? FAILED : asking;
}

function ask(client: SessionClient, draft: Draft, photo: DraftPhoto, isRepeat = false): AppThunk<Promise<Asking>> {
  return async (dispatch, _getState, { outbox }) => {
    const photos = readTogether(draft, photo);
    const photoIds = photos.map(({ id }) => id);
    const keys: string[] = [];
    for (const part of photos) {
      const { data: key, error } = await outbox.keyFor(draft.id, part.id);
      if (error?.isTemporary) return FAILED;
      const prefix = photos.length > 1 ? `${photoName(draft, part)}: ` : '';
      if (error) return { state: 'refused', message: prefix + error.message };
      keys.push(key);
    }
    const [photoKey, ...more] = keys;
    const url = ROUTES[photo.role];
    const near = url === ROUTES.date ? seenOn(draft) : undefined;
    const { data, error } = await client.call<ReceiptReading | BarcodeReading | DateReading>({
      method: 'POST',
      url,
      data: { photoKey, morePhotoKeys: more.length > 0 ? more : undefined, near },
    });
    if (error?.code === 'photo_missing' && !isRepeat) {
      dispatch(uploadsChanged({ draftId: draft.id, photoIds: devicePhotoIds(photos), key: null }));
      return dispatch(ask(client, draft, photo, true));
    }
    if (data?.unavailable) return LATE;
    // An answer that does not fit the stored format would make the whole draft unreadable.
    const reading = photoSchema.safeParse({ ...photo, reading: data }).data?.reading;
    if (!reading) return FAILED;
    dispatch(photoRead({ draftId: draft.id, photo, photoIds, reading }));
    return READ;
  };
}

/** The claim that holds a receipt may be deleted or rejected, so that answer is never final. */
function needsReading(draft: Draft, photo: DraftPhoto): boolean {
  return photo.reading === null || (photo.role === 'receipt' && claimOnReceipt(draft) !== null);
}

/** Starts on the open draft's next unread photo: the receipt, and then the newest. Nothing waits for the answer. */
export function readNextPhoto(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { drafts, readings, connection } = getState();
    const draft = drafts.byId[readings.openDraftId ?? ''];
    if (!draft || isInOutbox(draft) || !connection.isOnline) return;
    const holders = draft.photos.filter((photo) => readTogether(draft, photo)[0] === photo);
    const stateOf = (photo: DraftPhoto): Asking['state'] | undefined => readings.asked[askingKey(draft, photo)]?.state;
    const underWay = holders.filter((photo) => stateOf(photo) === 'reading');
    const due = holders.filter((photo) => needsReading(draft, photo) && [undefined, 'late'].includes(stateOf(photo)));
    // The server would read every passing set of sections in turn, and the last could run out of time.
    const ready = isReadingReceipt(readings) ? due.filter(({ role }) => role !== 'receipt') : due;
    const photo = ready.find(({ role }) => role === 'receipt') ?? ready.at(-1);
    if (!photo || underWay.length >= MOST_AT_ONCE) return;

    const client = sessionClient({ dispatch, getState });
    const key = askingKey(draft, photo);
    dispatch(askingChanged({ key, asking: READING }));
    const outcome = await dispatch(ask(client, draft, photo));
    const asking = outcome === LATE && stateOf(photo) === 'late' ? FAILED : outcome;
    if (client.isCurrent()) dispatch(askingChanged({ key, asking }));
  };
}
