import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useEffect } from 'react';
import { EmptyState, LoadingState } from '../../../components/feedback/States';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { useGetSubmissionQuery } from '../../../store/api/submissionsApi';
import type { Draft } from '../../../store/drafts/draft';
import type { RootNavigation } from '../../routes';
import { replaceFlow, showSent } from './flowNavigation';

/** A draft leaves the device when it becomes a submission, or when another browser tab sends or deletes it. */
export function DepartedDraft({ lastSeen }: { lastSeen: Draft | undefined }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const sentAs = lastSeen?.submissionId ? { kind: lastSeen.kind, id: lastSeen.submissionId } : null;
  const { data: sent, isError } = useGetSubmissionQuery(sentAs ?? skipToken, { refetchOnMountOrArgChange: false });
  useEffect(() => {
    if (sent) showSent(navigation, sent);
  }, [sent, navigation]);

  return (
    <Screen>
      {isError || !sentAs ? (
        <EmptyState icon="file" tone="grey" title="This draft is gone" message="It has been sent or deleted.">
          <Button label="Close" variant="tinted" onPress={() => replaceFlow(navigation)} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
