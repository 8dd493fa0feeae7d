import type { ReactElement } from 'react';
import { useGetShelfieQuery } from '../store/api/api';
import type { ScreenProps } from './routes';
import { SubmissionView } from './shared/SubmissionView';
import { recordOf, UnloadedRecord } from './shared/UnloadedRecord';

export function ShelfieDetailScreen({ route }: ScreenProps<'ShelfieDetail'>): ReactElement {
  const query = useGetShelfieQuery(route.params.id);
  const shelfie = recordOf(query);
  return shelfie ? <SubmissionView submission={shelfie} onRefresh={query.refetch} /> : <UnloadedRecord query={query} />;
}
