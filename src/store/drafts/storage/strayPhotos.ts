import { readRecordTexts } from '../../../utils/device/storage/deviceStorage';
import { photosKeptBefore, removePhotos } from '../../../utils/photos/photoFiles';
import { DRAFT_KEY_PREFIX } from './DraftKeeper';

// A newer photo may belong to a draft that another browser tab has not been able to store.
const STRAY_AFTER_MS = 24 * 60 * 60_000;

/**
 * Removes what a killed app left behind. The stored drafts of every account are searched
 * as text, so that one in a damaged or newer format keeps its photos too.
 */
export async function removeStrayPhotos(): Promise<void> {
  try {
    const oldPhotos = await photosKeptBefore(Date.now() - STRAY_AFTER_MS);
    const drafts = await readRecordTexts(DRAFT_KEY_PREFIX);
    await removePhotos(oldPhotos.filter((photoId) => !drafts.some((draft) => draft.includes(photoId))));
  } catch {
    // Nothing is removed on a doubt. The next launch tries again.
  }
}
