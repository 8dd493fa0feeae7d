import { useFonts } from 'expo-font';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toast } from './components/feedback/Toast';
import { DISPLAY_FONT } from './components/theme/theme';
import { useTheme } from './components/theme/useTheme';
import { Navigator } from './screens/Navigator';
import { selectToast, toastDismissed } from './store/appWide/toastSlice';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { startApp } from './store/startApp';
import { createAppStore } from './store/store';

const FONTS = {
  Feather: require('@react-native-vector-icons/feather/fonts/Feather.ttf'),
  [DISPLAY_FONT]: require('@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf'),
};

function AppToast(): ReactElement {
  const dispatch = useAppDispatch();
  const dismiss = useCallback(() => dispatch(toastDismissed()), [dispatch]);
  return <Toast toast={useAppSelector(selectToast)} onDone={dismiss} />;
}

export function App(): ReactElement {
  const [store] = useState(createAppStore);
  useEffect(() => store.dispatch(startApp()), [store]);
  const { statusBar } = useTheme();
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={statusBar} />
        {hasFonts || fontError ? <Navigator /> : null}
        <AppToast />
      </SafeAreaProvider>
    </Provider>
  );
}
