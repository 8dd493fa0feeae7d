import { type ReactElement, useState } from 'react';
import { useGetProgramQuery } from '../../store/api/programApi';
import { useAppSelector } from '../../store/hooks';
import { selectProgram } from '../../store/programSlice';
import { selectExpiredEmail } from '../../store/session/sessionSlice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function WelcomeScreen(): ReactElement {
  const { refetch } = useGetProgramQuery();
  const program = useAppSelector(selectProgram);
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return <CodeStep email={email} isTrial={program?.mode === 'trial'} onChangeAddress={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailStep
      program={program}
      initialEmail={email}
      hasExpired={expiredEmail !== null}
      onCodeSent={(address) => {
        if (!program) refetch();
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
