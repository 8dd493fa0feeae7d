import { type ReactElement, useState } from 'react';
import { ErrorState, LoadingState } from '../../components/feedback/States';
import { Screen } from '../../components/layout/Screen';
import { useGetMeQuery } from '../../store/api/accountApi';
import { useGetProgramQuery } from '../../store/api/programApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { awaitCode } from '../../store/session/sessionActions';
import { selectCodeSentTo, selectEnding, selectToken } from '../../store/session/sessionSlice';
import type { ScreenProps } from '../routes';
import { messageOf } from '../shared/failures';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignOutButton } from './SignOutButton';

/** Signed in, on a device that has no usable copy of the account. */
function OpeningAccount(): ReactElement {
  const { error, isFetching, refetch } = useGetMeQuery();
  const message = isFetching ? undefined : messageOf(error);
  return (
    <Screen hasHeader={false} footer={message ? <SignOutButton /> : null}>
      {message ? <ErrorState message={`You are still signed in. ${message}`} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

function SignIn({ onOpenHelp }: { onOpenHelp: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { refetch } = useGetProgramQuery();
  const program = useAppSelector(selectProgram);
  const ending = useAppSelector(selectEnding);
  const codeSentTo = useAppSelector(selectCodeSentTo);
  const [lastEmail, setLastEmail] = useState(ending?.reason ? '' : (ending?.email ?? ''));

  if (codeSentTo) {
    const changeAddress = (startingFrom: string): void => {
      setLastEmail(startingFrom);
      dispatch(awaitCode(null));
    };
    return <CodeStep email={codeSentTo} isTrial={program?.mode === 'trial'} onChangeAddress={changeAddress} />;
  }
  return (
    <EmailStep
      program={program}
      initialEmail={lastEmail}
      ending={ending}
      onOpenHelp={onOpenHelp}
      onHasCode={(email) => {
        if (!program) refetch();
        return dispatch(awaitCode(email));
      }}
    />
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return useAppSelector(selectToken) ? <OpeningAccount /> : <SignIn onOpenHelp={() => navigation.navigate('Help')} />;
}
