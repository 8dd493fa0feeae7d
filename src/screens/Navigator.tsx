import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { preloadParts } from '../components/photos/preloadParts';
import { spacing, typography } from '../components/theme/theme';
import { type Colors, useTheme } from '../components/theme/useTheme';
import { IconButton } from '../components/ui/Button';
import { useAppSelector } from '../store/hooks';
import { selectIsStarting, selectUser } from '../store/session/sessionSlice';
import type { User } from '../utils/domain/schemas/account';
import { KIND_NAMES } from '../utils/format/submissions';
import { ProfileSetupScreen } from './account/ProfileSetupScreen';
import { SettingsScreen } from './account/SettingsScreen';
import { WelcomeScreen } from './account/WelcomeScreen';
import { BarcodeScreen } from './entry/claim/BarcodeScreen';
import { DateScreen } from './entry/claim/DateScreen';
import { ReceiptScreen } from './entry/claim/ReceiptScreen';
import { SubmitScreen } from './entry/claim/SubmitScreen';
import { ShelfieScreen } from './entry/shelfie/ShelfieScreen';
import { HelpScreen } from './home/HelpScreen';
import { HomeScreen } from './home/HomeScreen';
import type { RootStackParams } from './routes';
import { staffScreen } from './staff/onDemand';
import { HistoryScreen } from './submissions/HistoryScreen';
import { SubmissionDetailScreen } from './submissions/SubmissionDetailScreen';
import { useAwaitedAddress, useBrowserHistory } from './useBrowserHistory';
import { BankDetailsScreen } from './wallet/BankDetailsScreen';
import { WalletScreen } from './wallet/WalletScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

function navigationTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.tint,
      background: colors.ground,
      card: colors.ground,
      text: colors.ink,
    },
  };
}

function headerOptions(colors: Colors, navigation: { goBack: () => void }): NativeStackNavigationOptions {
  return {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTintColor: colors.tint,
    headerTitleStyle: { ...typography.headline, fontFamily: 'System', color: colors.ink },
    headerBackButtonDisplayMode: 'minimal',
    // The library's button for the browser is too small for a thumb.
    ...(Platform.OS === 'web' && {
      headerLeftContainerStyle: { paddingLeft: spacing.xs },
      headerRightContainerStyle: { paddingRight: spacing.xs },
      headerLeft: ({ canGoBack }) =>
        canGoBack && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />,
    }),
  };
}

const WALLET_SCREENS = (
  <>
    <Stack.Screen name="Wallet" component={WalletScreen} />
    <Stack.Screen name="BankDetails" component={BankDetailsScreen} options={{ title: 'Bank details' }} />
  </>
);

const STAFF_SCREENS = (
  <>
    <Stack.Screen
      name="ReviewQueue"
      component={staffScreen('ReviewQueueScreen')}
      options={{ title: 'Reviewer queue' }}
    />
    <Stack.Screen name="ReviewDetail" component={staffScreen('ReviewDetailScreen')} options={{ title: 'Review' }} />
    <Stack.Screen name="Decisions" component={staffScreen('DecisionsScreen')} options={{ title: 'Recent decisions' }} />
    <Stack.Screen name="Program" component={staffScreen('ProgramScreen')} />
    <Stack.Screen name="Shopper" component={staffScreen('ShopperScreen')} />
  </>
);

/** The first screen of each set is its root, and a change of set discards the stack. */
function screensFor(user: User | null): ReactElement {
  if (!user) return <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />;
  if (user.deletionRequestedAt) return <Stack.Group navigationKey="closing">{WALLET_SCREENS}</Stack.Group>;
  if (!user.displayName) {
    const options = { title: 'Your profile', headerShown: false };
    return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} options={options} />;
  }
  return (
    <>
      <Stack.Screen name="Home" component={HomeScreen} options={{ headerShown: false }} />
      <Stack.Screen name="ClaimReceipt" component={ReceiptScreen} options={{ title: 'Receipt' }} />
      <Stack.Screen name="ClaimBarcode" component={BarcodeScreen} options={{ title: 'Barcode' }} />
      <Stack.Screen name="ClaimDate" component={DateScreen} options={{ title: 'Best-by date' }} />
      <Stack.Screen name="ClaimSubmit" component={SubmitScreen} options={{ title: 'Review & submit' }} />
      <Stack.Screen name="NewShelfie" component={ShelfieScreen} options={{ title: 'New Shelfie' }} />
      <Stack.Screen
        name="SubmissionDetail"
        component={SubmissionDetailScreen}
        options={({ route }) => ({ title: KIND_NAMES[route.params.kind] })}
      />
      <Stack.Screen name="History" component={HistoryScreen} />
      {WALLET_SCREENS}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      {user.role === 'reviewer' ? STAFF_SCREENS : null}
    </>
  );
}

function Stacked({ user, rootAddress }: { user: User | null; rootAddress: string }): ReactElement {
  const { colors } = useTheme();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  return (
    <NavigationContainer
      {...useBrowserHistory(rootAddress)}
      theme={theme}
      onReady={preloadParts}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Food Waste Rewards` }}
    >
      <Stack.Navigator screenOptions={({ navigation }) => headerOptions(colors, navigation)}>
        {screensFor(user)}
        <Stack.Screen name="Help" component={HelpScreen} navigationKey={user?.deletionRequestedAt ?? user?.id} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigator(): ReactElement | null {
  const isStarting = useAppSelector(selectIsStarting);
  const user = useAppSelector(selectUser);
  const isAdmitted = Boolean(user?.displayName);
  const { awaited, isReadingDraft } = useAwaitedAddress(isAdmitted);
  if (isStarting || isReadingDraft) return null;
  // A new stack reads the browser's address again, which takes a link through sign-in.
  return <Stacked key={String(isAdmitted)} user={user} rootAddress={isAdmitted ? '/' : awaited} />;
}
