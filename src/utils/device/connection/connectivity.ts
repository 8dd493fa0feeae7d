import { AppState } from 'react-native';

export { watchConnection } from './watchConnection';

/** Calls `listener` each time the app, or its browser tab, comes back to the front. */
export function watchForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
