import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '../../components/feedback/States';
import { Screen } from '../../components/layout/Screen';
import { Group } from '../../components/ui/Group';
import { ProgramLinks } from '../../components/ui/ProgramLinks';
import { Row } from '../../components/ui/Row';
import { useGetProgramQuery } from '../../store/api/programApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { withdrawalTerms } from '../../utils/domain/money/withdrawal';
import { helpTopics, WHILE_CLOSING } from '../../utils/format/help';
import { messageOf } from '../shared/failures';
import { useToday } from '../shared/useToday';

/** Written from the device's copy of the program, so it needs no connection. */
export function HelpScreen(): ReactElement {
  const { error, isFetching, refetch } = useGetProgramQuery();
  const program = useAppSelector(selectProgram);
  const deletionRequestedAt = useAppSelector(selectUser)?.deletionRequestedAt ?? null;
  const today = useToday();
  if (!program) {
    const message = isFetching ? undefined : messageOf(error);
    return <Screen>{message ? <ErrorState message={message} onRetry={refetch} /> : <LoadingState />}</Screen>;
  }
  const terms = { ...program, ...withdrawalTerms({ deletionRequestedAt }, program, today) };
  const topics = deletionRequestedAt ? [WHILE_CLOSING] : helpTopics(terms, today);
  return (
    <Screen>
      {topics.map(({ title, points }) => (
        <Group key={title} title={title}>
          {points.map(([point, detail]) => (
            <Row key={point} title={point} subtitle={detail} />
          ))}
        </Group>
      ))}
      <ProgramLinks program={program} title="More" />
    </Screen>
  );
}
