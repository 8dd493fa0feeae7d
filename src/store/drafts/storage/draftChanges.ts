import type { Action } from '@reduxjs/toolkit';
import { type Draft, isBlank } from '../draft';
import { draftsSlice } from '../draftsSlice';

/** An action that changed a draft in this tab, and the draft as the action found it. */
export type DraftChange = { draftId: string; action: Action; before: Draft | undefined };

export function holdsEntries(draft: Draft | undefined): draft is Draft {
  return draft !== undefined && !isBlank(draft);
}

function apply(draft: Draft | undefined, { draftId, action }: DraftChange): Draft | undefined {
  return draftsSlice.reducer({ byId: draft ? { [draftId]: draft } : {}, unsaved: {} }, action).byId[draftId];
}

/**
 * Makes this tab's changes to the stored draft, which another tab may have changed, submitted or removed. The reducers
 * pass over whatever no longer applies.
 */
export function withChanges(stored: Draft | undefined, changes: DraftChange[]): Draft | undefined {
  const before = changes[0]?.before;
  // A blank draft is never stored. Any other that the device lacks has been sent or deleted.
  return changes.reduce(apply, stored ?? (holdsEntries(before) ? undefined : before));
}
