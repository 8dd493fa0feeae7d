import type { PhotoSource } from '../../../components/photos/Photo';
import type { Draft, DraftItem, DraftPhoto } from '../../../store/drafts/draft';
import type { LookupState } from '../../../store/drafts/readings/lookups';
import type { ReadingStatus } from '../../../store/drafts/readings/readings';
import type { Program } from '../../../utils/domain/schemas/program';

/** What every entry screen works on. */
export type OpenDraft = {
  draft: Draft;
  program: Program;
  statusOf: (photo: DraftPhoto) => ReadingStatus;
  isBeingRead: (photo: DraftPhoto) => boolean;
  lookupOf: (item: DraftItem) => LookupState;
  /** The device's copy, or the server's where the device has none that it can show. */
  sourceOf: (photo: DraftPhoto) => PhotoSource;
  askToDelete: () => void;
};
