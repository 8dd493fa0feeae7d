import type { ReactElement, ReactNode } from 'react';
import { Section } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { SubmissionFacts } from '../../components/SubmissionFacts';
import { SubmissionSummary } from '../../components/SubmissionSummary';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { photosOf } from '../../utils/submissions';
import { SubmissionPhotos } from './SubmissionPhotos';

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
