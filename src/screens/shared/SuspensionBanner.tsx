import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectProgram } from '../../store/programSlice';
import { selectUser } from '../../store/session/sessionSlice';

export function SuspensionBanner(): ReactElement | null {
  const isSuspended = Boolean(useAppSelector(selectUser)?.suspendedAt);
  const whom = useAppSelector(selectProgram)?.supportEmail ?? "the program's staff";
  if (!isSuspended) return null;
  const message = `You cannot submit or withdraw for now. Your balance is kept. To find out more, ask ${whom}.`;
  return <Banner tone="amber" icon="pause-circle" title="Your account is suspended" message={message} />;
}
