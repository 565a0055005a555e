import type { JSX } from 'react';
import { Chip } from '../../components';
import { countStudentsWithMark } from '../../services/sessions/marking-service';
import { useMarksSelector, type MarksStore } from './marks-store';

interface AbsentFilterChipProps {
  marksStore: MarksStore;
  isSelected: boolean;
  onPress(): void;
}

export default function AbsentFilterChip({
  marksStore,
  ...chipProps
}: AbsentFilterChipProps): JSX.Element {
  const absentCount = useMarksSelector(marksStore, marks =>
    countStudentsWithMark(marks, 'absent'),
  );
  return <Chip {...chipProps} label={`Absent ${absentCount}`} />;
}
