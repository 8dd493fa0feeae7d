import type { ReactElement, ReactNode } from 'react';
import { SubmissionFacts } from '../../components/submissions/SubmissionFacts';
import { SubmissionSummary } from '../../components/submissions/SubmissionSummary';
import { Section } from '../../components/ui/Group';
import { Screen } from '../../components/ui/Screen';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { photosOf } from '../../utils/format/submissions';
import { SubmissionPhotos } from '../shared/SubmissionPhotos';

type SubmissionViewProps = { submission: Submission; onRefresh: () => Promise<unknown>; children?: ReactNode };

/** A shopper's own claim or Shelfie. */
export function SubmissionView({ submission, onRefresh, children }: SubmissionViewProps): ReactElement {
  return (
    <Screen onRefresh={onRefresh}>
      <SubmissionSummary submission={submission} />
      <Section title={submission.kind === 'claim' ? 'Photos' : 'Photo'}>
        <SubmissionPhotos photos={photosOf(submission)} />
      </Section>
      <SubmissionFacts submission={submission} />
      {children}
    </Screen>
  );
}
