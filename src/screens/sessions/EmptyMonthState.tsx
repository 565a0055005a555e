import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { JSX } from 'react';
import { EmptyState, IconCircle, PillButton } from '../../components';
import type { Calendar } from '../../hooks/useCalendar';
import { findLastMarkedMonth } from '../../services/sessions/calendar-service';
import { formatDate } from '../../utils/date-utils';

interface EmptyMonthStateProps {
  calendar: Calendar;
}

export default function EmptyMonthState({
  calendar: { context, month, setMonth },
}: EmptyMonthStateProps): JSX.Element {
  const lastMarkedMonth = findLastMarkedMonth(context);
  return (
    <EmptyState
      illustration={<IconCircle icon={CalendarDays} size={64} />}
      title={`No days marked in ${formatDate(month, 'month')}`}
      message={
        context.isArchived
          ? 'Unarchive this class to mark a day.'
          : 'Tap a day to mark attendance.'
      }
    >
      {lastMarkedMonth && (
        <PillButton
          variant="secondary"
          label={`Go to ${formatDate(lastMarkedMonth, 'monthYear')}`}
          onPress={() => setMonth(lastMarkedMonth)}
        />
      )}
    </EmptyState>
  );
}
