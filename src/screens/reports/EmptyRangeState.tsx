import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { JSX } from 'react';
import { EmptyState, IconCircle } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { LocalMonth } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';

interface EmptyRangeStateProps {
  lastMarkedMonth: LocalMonth | undefined;
}

export default function EmptyRangeState({
  lastMarkedMonth,
}: EmptyRangeStateProps): JSX.Element {
  const isCompact = useIsCompact();
  return (
    <EmptyState
      illustration={!isCompact && <IconCircle icon={CalendarOff} />}
      title="No attendance in this range"
      message={
        lastMarkedMonth
          ? `Choose other months. The latest marks are in ${formatDate(lastMarkedMonth, 'monthYear')}.`
          : 'Mark a day first, then export it here.'
      }
    />
  );
}
