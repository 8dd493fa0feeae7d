import type { User } from '../../../../src/utils/domain/schemas/account';

/** Photos and submissions are seen only by their owner and by reviewers who are not suspended. */
export function canSee(viewer: User, ownerId: string): boolean {
  return viewer.id === ownerId || (viewer.role === 'reviewer' && !viewer.suspendedAt);
}
