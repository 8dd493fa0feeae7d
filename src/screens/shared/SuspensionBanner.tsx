import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useGetMeQuery } from '../../store/api/accountApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { whomToAsk } from '../../utils/domain/wording/moneyWording';

const POLL_MS = 15_000;

export function SuspensionBanner(): ReactElement | null {
  const isSuspended = Boolean(useAppSelector(selectUser)?.suspendedAt);
  const whom = whomToAsk(useAppSelector(selectProgram));
  // Nothing that a suspended shopper can press would find out that it has been lifted.
  useGetMeQuery(undefined, { skip: !isSuspended, pollingInterval: POLL_MS });
  if (!isSuspended) return null;
  const message = `You cannot submit or withdraw for now. Your balance is kept. To find out more, ask ${whom}.`;
  return <Banner tone="amber" icon="pause-circle" title="Your account is suspended" message={message} />;
}
