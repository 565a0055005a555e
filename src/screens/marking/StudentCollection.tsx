import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenList, ThemedText } from '../../components';
import { SCREEN_GUTTER, SPACING } from '../../themes';
import type { Mark, Student } from '../../types/entities';
import MarkToggle, { TOGGLE_MARGIN } from './MarkToggle';
import type { MarkingDay } from './useMarkingDay';

// FlashList's default distance would mount a second screenful of tiles.
const GRID_DRAW_DISTANCE = 100;

export interface MarkLayoutProps {
  day: MarkingDay;
  /** The students that pass the filter. */
  students: Student[];
  highlightedStudentId: string | undefined;
}

interface StudentCollectionProps extends MarkLayoutProps {
  columnCount: number;
  /** Must be memoized, or every item renders again with its parent. */
  renderContent(student: Student, mark: Mark): ReactNode;
}

/** The virtualized toggles of both layouts. */
export default function StudentCollection({
  day,
  students,
  highlightedStudentId,
  columnCount,
  renderContent,
}: StudentCollectionProps): JSX.Element {
  const highlightedIndex = students.findIndex(
    ({ id }) => id === highlightedStudentId,
  );

  return (
    <ScreenList
      scrollResetKey={students}
      data={students}
      numColumns={columnCount}
      drawDistance={columnCount > 1 ? GRID_DRAW_DISTANCE : undefined}
      initialScrollIndex={highlightedIndex > 0 ? highlightedIndex : undefined}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <MarkToggle
          day={day}
          student={item}
          isHighlighted={item.id === highlightedStudentId}
          renderContent={renderContent}
        />
      )}
      ListFooterComponent={
        day.isReadOnly ? null : (
          <ThemedText
            variant="footnote"
            color="textSecondary"
            align="center"
            style={styles.caption}
          >
            Press and hold a student to set or undo “Not&nbsp;counted”.
          </ThemedText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_GUTTER - TOGGLE_MARGIN,
    paddingBottom: SPACING.sm,
  },
  caption: { marginTop: SPACING.xs },
});
