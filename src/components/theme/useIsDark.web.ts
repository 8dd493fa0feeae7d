import { useSyncExternalStore } from 'react';

// react-native-web asks the query at every render, and Chromium announces no change that has already been asked for.
const query = matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
query.addEventListener('change', ({ matches }) => {
  isDark = matches;
});

function subscribe(onChange: () => void): () => void {
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}
