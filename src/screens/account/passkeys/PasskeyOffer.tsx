import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { useGetPasskeysQuery } from '../../../store/api/passkeysApi';
import { notePasskeyOffered, wasPasskeyOffered } from '../../../store/session/sessionStorage';
import { passkeyOrigin } from '../../../utils/device/passkeys/passkeys';
import { useAddPasskey, useCanUsePasskeys } from './usePasskeys';

function Offer({ userId, onDecline }: { userId: string; onDecline: () => void }): ReactElement | null {
  const { data: passkeys } = useGetPasskeysQuery(undefined, { skip: !useCanUsePasskeys() });
  const hasNone = passkeys?.items.length === 0;
  const { start, isBusy, error } = useAddPasskey(hasNone);
  const isKnown = passkeys !== undefined;
  useEffect(() => {
    if (isKnown) notePasskeyOffered(userId);
  }, [isKnown, userId]);
  if (!hasNone) return null;

  return (
    <>
      <Banner icon="key" title="Skip the code next time" message="Sign in with your face, fingerprint or screen lock.">
        <View style={styles.actions}>
          <Button label="Add a passkey" variant="link" isBusy={isBusy} onPress={start} />
          <Button label="Not now" variant="link" disabled={isBusy} onPress={onDecline} />
        </View>
      </Banner>
      {error ? <Banner tone="red" message={error} /> : null}
    </>
  );
}

/** Shows on an account's first visit to Home on this device, unless it has a passkey, and blocks nothing. */
export function PasskeyOffer({ userId }: { userId: string }): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    if (passkeyOrigin()) wasPasskeyOffered(userId).then((wasOffered) => setIsDue(!wasOffered));
  }, [userId]);
  return isDue ? <Offer userId={userId} onDecline={() => setIsDue(false)} /> : null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -spacing.sm },
});
