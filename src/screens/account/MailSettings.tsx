import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { radius } from '../../components/theme/theme';
import { themedStyles } from '../../components/theme/useTheme';
import { Group, Section } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { useSaveProfileMutation } from '../../store/api/accountApi';
import { messageOf } from '../shared/failures';

/** Only a picture: the whole row is the switch, since the system's own is too small for a thumb in a browser. */
function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

export function MailSettings({ mailsDecisions }: { mailsDecisions: boolean }): ReactElement {
  const [saveProfile, { isLoading, error }] = useSaveProfileMutation();
  const [asked, setAsked] = useState(mailsDecisions);
  const isOn = isLoading ? asked : mailsDecisions;
  // A save whose reply was lost may turn out to have worked.
  const problem = asked !== mailsDecisions && messageOf(error);
  const toggle = (): void => {
    if (isLoading) return;
    setAsked(!isOn);
    saveProfile({ mailsDecisions: !isOn });
  };
  return (
    <Section footnote="We always e-mail you about payouts, a suspension, and a new address, bank account or passkey.">
      <Group>
        <Row
          role="switch"
          aria-checked={isOn}
          icon="bell"
          title="E-mail me decisions"
          subtitle="When a claim or Shelfie is reviewed"
          trailing={<Toggle isOn={isOn} />}
          onPress={toggle}
        />
      </Group>
      {problem ? <Banner tone="red" message={problem} /> : null}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.tint },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.surface },
}));
