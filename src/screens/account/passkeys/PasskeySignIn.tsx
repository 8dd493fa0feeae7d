import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/ui/Button';
import { useCanUsePasskeys, usePasskeySignIn } from './usePasskeys';

export function PasskeySignIn(): ReactElement | null {
  const canUse = useCanUsePasskeys();
  const { start, isBusy, error } = usePasskeySignIn(canUse);
  if (!canUse) return null;
  return (
    <>
      {error ? <Banner tone="red" message={error} /> : null}
      <Button label="Use a passkey" icon="key" variant="tinted" isBusy={isBusy} onPress={start} />
    </>
  );
}
