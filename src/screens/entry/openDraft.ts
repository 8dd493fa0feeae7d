import type { Draft, DraftPhoto } from '../../store/drafts/draft';
import type { ReadingStatus } from '../../store/drafts/readings';
import type { Program } from '../../utils/domain/schemas/program';

/** What every entry screen works on. */
export type OpenDraft = {
  draft: Draft;
  program: Program;
  statusOf: (photo: DraftPhoto) => ReadingStatus;
  isBeingRead: (photo: DraftPhoto) => boolean;
  askToDelete: () => void;
};
