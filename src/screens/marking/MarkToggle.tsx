import { memo, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import {
  toggleCounted,
  togglePresent,
} from '../../services/sessions/marking-service';
import { formatRollNumber } from '../../services/students/roster-service';
import { RADII } from '../../themes';
import type { Mark, Student } from '../../types/entities';
import { MARK_LABELS } from './mark-labels';
import { useMarksSelector } from './marks-store';
import type { MarkingDay } from './useMarkingDay';

/** Half of the gap between items. It is part of the touch target. */
export const TOGGLE_MARGIN = 3;

interface MarkToggleProps {
  day: MarkingDay;
  student: Student;
  isHighlighted: boolean;
  renderContent(student: Student, mark: Mark): ReactNode;
}

function MarkToggle({
  day: { marksStore, isReadOnly },
  student,
  isHighlighted,
  renderContent,
}: MarkToggleProps): JSX.Element {
  const palette = usePalette();
  const { initialMarks, getMarks, setMarks } = marksStore;
  const mark = useMarksSelector(
    marksStore,
    marks => marks.get(student.id) ?? 'notCounted',
  );
  const labelParts = [
    student.name,
    formatRollNumber(student.rollNo),
    MARK_LABELS[mark],
  ];
  const longPressLabel =
    mark === 'notCounted' ? 'Count this day' : "Don't count this day";

  function handleLongPress(): void {
    setMarks(toggleCounted(getMarks(), student.id));
  }

  return (
    <PressableSurface
      role="checkbox"
      aria-checked={mark === 'present'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={
        isReadOnly ? [] : [{ name: 'longpress', label: longPressLabel }]
      }
      disabled={isReadOnly}
      onAccessibilityAction={handleLongPress}
      onLongPress={handleLongPress}
      onPress={() =>
        setMarks(togglePresent(getMarks(), student.id, initialMarks))
      }
      style={styles.toggle}
    >
      {renderContent(student, mark)}
      {isHighlighted && (
        <View style={[styles.highlight, { borderColor: palette.text }]} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  toggle: { flexGrow: 1, padding: TOGGLE_MARGIN },
  highlight: {
    position: 'absolute',
    inset: TOGGLE_MARGIN,
    borderWidth: 2,
    borderRadius: RADII.row,
  },
});

export default memo(MarkToggle);
