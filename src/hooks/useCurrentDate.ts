import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocalDate } from '../types/entities';
import { getMillisecondsUntilMidnight, getToday } from '../utils/date-utils';

/** Today's date, updated at midnight and on resume. */
export function useCurrentDate(): LocalDate {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timeoutId = setTimeout(refreshDate, getMillisecondsUntilMidnight());

    function refreshDate(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshDate, getMillisecondsUntilMidnight());
      setToday(getToday());
    }

    // Timers are suspended in the background, where the time zone can change too.
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, []);

  return today;
}
