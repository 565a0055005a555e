import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import {
  EmptyState,
  IconCircle,
  NoMatchesState,
  ScreenScrollView,
} from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSettings } from '../../redux';
import MarkGrid from './MarkGrid';
import MarkList from './MarkList';
import type { MarkingDay } from './useMarkingDay';
import type { MarkingFilter } from './useMarkingFilter';

interface MarkingRosterProps {
  day: MarkingDay;
  filter: MarkingFilter;
  highlightedStudentId: string | undefined;
}

function renderEmptyState(day: MarkingDay, query: string): JSX.Element {
  if (day.students.length === 0) {
    return (
      <EmptyState
        illustration={<IconCircle icon={Users} />}
        title="Nobody to mark"
        message="Every student had left by this day. Choose an earlier day, or add a student."
      />
    );
  }
  if (query.trim() !== '') {
    return <NoMatchesState />;
  }
  return (
    <EmptyState
      illustration={<IconCircle icon={CircleCheck} tone="success" />}
      title="Nobody is absent"
      message="Tap Absent again to see the whole class."
    />
  );
}

export default function MarkingRoster({
  day,
  filter,
  highlightedStudentId,
}: MarkingRosterProps): JSX.Element {
  const layout = useStoreSelector(state => selectSettings(state).markingLayout);
  if (filter.visibleStudents.length === 0) {
    return (
      <ScreenScrollView>{renderEmptyState(day, filter.query)}</ScreenScrollView>
    );
  }
  const Layout = layout === 'grid' ? MarkGrid : MarkList;
  return (
    <Layout
      day={day}
      students={filter.visibleStudents}
      highlightedStudentId={highlightedStudentId}
    />
  );
}
