import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { JSX } from 'react';
import { Banner } from '../../components';
import {
  getAttendanceTone,
  isBelowTarget,
} from '../../services/sessions/statistics-service';
import { formatDaysToTarget } from '../../services/students/student-format-service';
import type { AttendanceCounts, Student } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';

interface StudentBannerProps {
  student: Student;
  counts: AttendanceCounts;
  isArchived: boolean;
}

/** The withdrawal date, or the next step for a student who can be marked. */
export default function StudentBanner({
  student: { withdrawalDate },
  counts,
  isArchived,
}: StudentBannerProps): JSX.Element | null {
  if (withdrawalDate) {
    return (
      <Banner
        icon={UserMinus}
        tone="neutral"
        message={`Left this class on ${formatDate(withdrawalDate, 'fullDate')}`}
      />
    );
  }
  if (isArchived) {
    return null;
  }
  if (counts.marked === 0) {
    return (
      <Banner
        icon={CalendarDays}
        tone="neutral"
        message="Tap a day below to mark attendance"
      />
    );
  }
  return isBelowTarget(counts) ? (
    <Banner
      icon={TrendingUp}
      tone={getAttendanceTone(counts)}
      message={formatDaysToTarget(counts)}
    />
  ) : null;
}
