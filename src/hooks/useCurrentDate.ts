import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { LocalDate } from '../types/entities';
import { getMillisecondsUntilMidnight, getToday } from '../utils/date-utils';

function subscribeToDateChanges(notifyChange: () => void): () => void {
  let timeoutId = setTimeout(refreshDate, getMillisecondsUntilMidnight());

  function refreshDate(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshDate, getMillisecondsUntilMidnight());
    notifyChange();
  }

  // Timers are suspended in the background, where the time zone can change too.
  const subscription = AppState.addEventListener('change', refreshDate);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Today's date, updated at midnight and on resume. */
export function useCurrentDate(): LocalDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
