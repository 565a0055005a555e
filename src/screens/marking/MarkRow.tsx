import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkIndicator, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_FIXED_FONT_SCALE,
  ROW_STYLE,
  SPACING,
  type ColorName,
} from '../../themes';
import type { Mark, Student } from '../../types/entities';
import { MARK_LABELS } from './mark-labels';
import MarkBackground from './MarkBackground';

const BACKGROUND_COLORS: Record<Mark, ColorName> = {
  present: 'successSurface',
  absent: 'surface',
  notCounted: 'background',
};

interface MarkRowProps {
  student: Student;
  mark: Mark;
  /** With null, the roll number is below the name. */
  rollColumnWidth: number | null;
}

export default function MarkRow({
  student,
  mark,
  rollColumnWidth,
}: MarkRowProps): JSX.Element {
  const palette = usePalette();
  const isCounted = mark !== 'notCounted';
  return (
    <View style={styles.row}>
      <MarkBackground
        studentId={student.id}
        color={BACKGROUND_COLORS[mark]}
        style={!isCounted && [styles.outlined, { borderColor: palette.border }]}
      />
      {rollColumnWidth !== null && (
        <ThemedText
          variant="caption"
          weight="semiBold"
          color="textSecondary"
          align="center"
          style={{ minWidth: rollColumnWidth }}
        >
          {student.rollNo}
        </ThemedText>
      )}
      <View style={styles.texts}>
        <ThemedText
          variant="label"
          color={isCounted ? 'text' : 'textSecondary'}
          numberOfLines={2}
        >
          {student.name}
        </ThemedText>
        {rollColumnWidth === null && student.rollNo ? (
          <ThemedText variant="caption" color="textSecondary">
            {student.rollNo}
          </ThemedText>
        ) : null}
      </View>
      <ThemedText
        variant="caption"
        weight="semiBold"
        color={mark === 'present' ? 'successText' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {MARK_LABELS[mark]}
      </ThemedText>
      <MarkIndicator mark={mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...ROW_STYLE,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  outlined: { borderWidth: 1 },
  texts: { flex: 1 },
});
