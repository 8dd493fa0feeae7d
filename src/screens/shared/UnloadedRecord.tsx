import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState } from '../../components/feedback/States';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { hasCode, messageOf } from './failures';

type RecordQuery<Data> = { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };

/** The last answer stays on show through a lost connection, but not once the server says that the record is gone. */
export function recordOf<Data>({ currentData, error }: RecordQuery<Data>): Data | undefined {
  return hasCode(error, 'not_found') ? undefined : currentData;
}

/** The screen of a submission that is loading, gone or out of reach. */
export function UnloadedRecord({ query }: { query: RecordQuery<unknown> }): ReactElement {
  const navigation = useNavigation();
  const message = query.isFetching ? undefined : messageOf(query.error);
  if (hasCode(query.error, 'not_found')) {
    return (
      <Screen>
        <EmptyState
          icon="trash-2"
          tone="grey"
          title="No longer here"
          message="This submission has been deleted, or replaced by a correction."
        >
          <Button label="Go back" variant="tinted" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return <Screen>{message ? <ErrorState message={message} onRetry={query.refetch} /> : <LoadingState />}</Screen>;
}
