import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/States';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import type { SubmissionRef } from '../../store/api/submissionsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/sessionActions';
import { selectUser } from '../../store/session/sessionSlice';
import { withReadableDomain } from '../../utils/domain/account/mailDomain';
import { nounOf } from '../../utils/domain/wording/submissionWording';

/** For a link to a submission that this account has never been shown. The server does not say if it is someone else's. */
export function NotInAccount({ kind }: Pick<SubmissionRef, 'kind'>): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const email = withReadableDomain(useAppSelector(selectUser)?.email ?? '');
  return (
    <Screen>
      <EmptyState
        icon="user"
        tone="grey"
        title="Not in this account"
        message={`You are signed in as ${email}. If the link was mailed to another address, sign in with that one. Otherwise this ${nounOf({ kind })} has been removed, or replaced by a correction.`}
      >
        <Button label="Switch account" variant="tinted" onPress={() => dispatch(signOut())} />
        <Button label="Go back" variant="plain" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
