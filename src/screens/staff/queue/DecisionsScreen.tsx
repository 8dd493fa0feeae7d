import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/States';
import { PagedList } from '../../../components/layout/PagedList';
import { ScreenFrame } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { lookOf } from '../../../components/ui/StatusBadge';
import { useGetDecisionsInfiniteQuery } from '../../../store/api/reviewApi';
import type { DecisionRow } from '../../../utils/domain/schemas/staff';
import { rejectReasonName } from '../../../utils/format/rejectReasons';
import { productsOf } from '../../../utils/format/submissions';
import type { ScreenProps } from '../../routes';
import { usePages } from '../../shared/usePages';
import { ReopenDialog } from '../questions/ReopenDialog';
import { useQuestion } from '../questions/useQuestion';
import type { TagProps } from '../Tag';
import { ageOf, nameOf } from '../wording';
import { LIST_WIDTH, StaffRow } from './StaffRow';
import { useKeptCurrent } from './useKeptCurrent';

function tagsOf({ status, reviewer, rejectReason }: DecisionRow): TagProps[] {
  const { label, tone } = lookOf(status);
  const decision: TagProps = { label: `${label} by ${nameOf(reviewer)}`, tone, icon: rejectReason ? 'x' : 'check' };
  return rejectReason ? [decision, { label: rejectReasonName(rejectReason), tone: 'grey', icon: 'info' }] : [decision];
}

export function DecisionsScreen({ navigation }: ScreenProps<'Decisions'>): ReactElement {
  const pages = usePages(useGetDecisionsInfiniteQuery(undefined, useKeptCurrent()));
  const reopening = useQuestion<DecisionRow>();
  const open = (id: string): void => navigation.push('ReviewDetail', { id });
  return (
    <ScreenFrame>
      <PagedList
        {...pages}
        maxWidth={LIST_WIDTH}
        keyOf={(row) => row.id}
        renderRow={(row) => (
          <StaffRow
            row={row}
            tags={tagsOf(row)}
            age={`${ageOf(row.reviewedAt)} ago`}
            onPress={() => open(row.id)}
            action={
              <Button
                label="Reopen"
                accessibilityLabel={`Reopen ${productsOf(row)}`}
                icon="rotate-ccw"
                variant="plain"
                disabled={!row.canDecide}
                onPress={() => reopening.ask(row)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="clock"
            tone="grey"
            title="No decisions yet"
            message="What you and other reviewers decide shows here, and can be reopened."
          />
        }
      />
      {reopening.subject ? (
        <ReopenDialog key={reopening.key} {...reopening.props} decided={reopening.subject} onReopened={open} />
      ) : null}
    </ScreenFrame>
  );
}
