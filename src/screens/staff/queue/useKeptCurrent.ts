import { useIsFocused } from '@react-navigation/native';

const POLL_MS = 5_000;

/** Options for the query of a list that others change while it is on show. */
export function useKeptCurrent(): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? POLL_MS : 0 };
}
