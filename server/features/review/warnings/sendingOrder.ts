import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Timestamp } from '../../../platform/time';

/** A submission, and then what it replaced, latest first. */
export type Versions = [Submission, ...Submission[]];

/** A correction keeps the place of what it replaces only for the photos that it has kept. */
export function firstSentAt(versions: Versions, photoKey: string | undefined): Timestamp {
  const first = versions.findLast((sent) => submissionPhotos(sent).some(({ key }) => key === photoKey)) ?? versions[0];
  return first.kind === 'claim' ? first.submittedAt : first.createdAt;
}
