import { memo, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { formatRollNumber } from '../../services/students/roster-service';
import { RADII } from '../../themes';
import type { Mark, Student } from '../../types/entities';
import { applyLongPress, applyTap } from './mark-actions';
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
  day,
  student,
  isHighlighted,
  renderContent,
}: MarkToggleProps): JSX.Element {
  const palette = usePalette();
  const { marksStore, isReadOnly } = day;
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
    applyLongPress(day, student);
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
      onPress={() => applyTap(day, student)}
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
    inset: 0,
    borderWidth: 2,
    borderRadius: RADII.row + TOGGLE_MARGIN,
  },
});

export default memo(MarkToggle);
