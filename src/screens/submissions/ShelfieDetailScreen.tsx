import type { ReactElement } from 'react';
import { useGetShelfieQuery } from '../../store/api/submissionsApi';
import type { ScreenProps } from '../routes';
import { recordOf, UnloadedRecord } from '../shared/UnloadedRecord';
import { SubmissionView } from './SubmissionView';

export function ShelfieDetailScreen({ route }: ScreenProps<'ShelfieDetail'>): ReactElement {
  const query = useGetShelfieQuery(route.params.id);
  const shelfie = recordOf(query);
  return shelfie ? <SubmissionView submission={shelfie} onRefresh={query.refetch} /> : <UnloadedRecord query={query} />;
}
