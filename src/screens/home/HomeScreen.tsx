import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../components/accessibility/useIsTextLarge';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../components/theme/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useGetHomeQuery } from '../../store/api/submissionsApi';
import { selectIsOnline } from '../../store/appWide/connectionSlice';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { programPhase } from '../../utils/domain/programWindow';
import { PasskeyOffer } from '../account/passkeys/PasskeyOffer';
import { useDraftFlow } from '../entry/draft/useDraftFlow';
import type { ScreenProps } from '../routes';
import { AccountBalance, AdvanceBanner, useIsBudgetSpent } from '../shared/AccountBalance';
import { SuspensionBanner } from '../shared/SuspensionBanner';
import { useRefreshOnReturn } from '../shared/useRefreshOnReturn';
import { useToday } from '../shared/useToday';
import { FailedPayoutNotice } from '../wallet/FailedPayoutNotice';
import { HomeTiles } from './HomeTiles';
import { LatestActivity } from './LatestActivity';
import { ProgramBanner } from './ProgramBanner';

const RETRY_MS = 10_000;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement | null {
  const user = useAppSelector(selectUser);
  const program = useAppSelector(selectProgram);
  const isOnline = useAppSelector(selectIsOnline);
  const { error, refetch } = useGetHomeQuery();
  // A server that comes back gives no signal, so it is asked again until it answers.
  useGetHomeQuery(undefined, {
    skip: !error || !isOnline,
    pollingInterval: RETRY_MS,
    refetchOnMountOrArgChange: false,
  });
  useRefreshOnReturn(refetch);
  const today = useToday();
  const { startClaim, startShelfie } = useDraftFlow();
  const isBudgetSpent = useIsBudgetSpent();
  const isTextLarge = useIsTextLarge();
  if (!user) return null;

  const open = (screen: 'Help' | 'History' | 'Settings' | 'Wallet') => (): void => navigation.navigate(screen);
  const isOpen = program !== null && !user.suspendedAt && programPhase(program, today) === 'open';
  const isCutOff = !isOnline || error !== undefined;
  const footer = (
    <ButtonRow
      secondary={<Button label="New Shelfie" variant="tinted" disabled={!isOpen} onPress={startShelfie} />}
      main={<Button label="New claim" icon="camera" disabled={!isOpen} onPress={startClaim} />}
    />
  );

  return (
    <Screen hasHeader={false} onRefresh={refetch} footer={footer}>
      <View style={styles.top}>
        <View style={[styles.greeting, isTextLarge && styles.stacked]}>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={3} style={!isTextLarge && styles.name}>
            Hi, {user.displayName}
          </Text>
          <View style={styles.buttons}>
            <IconButton icon="help-circle" label="Help" onPress={open('Help')} />
            <IconButton icon="settings" label="Settings" onPress={open('Settings')} />
          </View>
        </View>
        {isCutOff ? (
          <Banner
            tone="grey"
            icon="wifi-off"
            title={isOnline ? 'We cannot reach the server' : 'You are offline'}
            message="These are your last known balances. Claims and Shelfies that you make now are saved and sent later."
          />
        ) : null}
        <SuspensionBanner />
        {program && !user.suspendedAt ? (
          <ProgramBanner program={program} today={today} isBudgetSpent={isBudgetSpent} onClaim={startClaim} />
        ) : null}
        <FailedPayoutNotice user={user} onOpenWallet={open('Wallet')} />
        <Group>
          <AccountBalance user={user} />
          <Row icon="credit-card" title="Wallet" onPress={open('Wallet')} />
        </Group>
        <AdvanceBanner />
        <PasskeyOffer userId={user.id} />
        <HomeTiles
          user={user}
          program={program}
          today={today}
          onOpenHelp={open('Help')}
          onOpenHistory={open('History')}
        />
        {user.role === 'reviewer' ? (
          <Group>
            <Row
              icon="inbox"
              title="Reviewer queue"
              subtitle="Check claims and Shelfies"
              onPress={() => navigation.navigate('ReviewQueue')}
            />
          </Group>
        ) : null}
      </View>
      <LatestActivity program={program} isCutOff={isCutOff} onOpenHistory={open('History')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.md },
  greeting: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  name: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -spacing.sm },
});
