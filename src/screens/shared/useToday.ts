import { useSyncExternalStore } from 'react';
import { watchForeground } from '../../utils/device/connection/connectivity';
import { deviceToday } from '../../utils/device/deviceDate';
import type { CalendarDate } from '../../utils/domain/calendarDate';

const CHECK_MS = 60_000;

function watchDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_MS);
  const stopWatchingForeground = watchForeground(onChange);
  return () => {
    clearInterval(timer);
    stopWatchingForeground();
  };
}

/** The device's date, following midnight and a change in the system's settings. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watchDate, deviceToday);
}
