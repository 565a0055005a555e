import { useCallback, type JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Mark, Student } from '../../types/entities';
import MarkRow from './MarkRow';
import StudentCollection, { type MarkLayoutProps } from './StudentCollection';

const MAX_ROLL_COLUMN_LENGTH = 4;
const ROLL_CHARACTER_WIDTH = 10;

export default function MarkList(layoutProps: MarkLayoutProps): JSX.Element {
  const { fontScale } = useWindowDimensions();
  const maxRollLength = Math.max(
    ...layoutProps.day.students.map(({ rollNo }) => rollNo?.length ?? 0),
  );
  const hasRollColumn =
    maxRollLength > 0 && maxRollLength <= MAX_ROLL_COLUMN_LENGTH;
  const rollColumnWidth = hasRollColumn
    ? maxRollLength * ROLL_CHARACTER_WIDTH * fontScale
    : null;
  const renderContent = useCallback(
    (student: Student, mark: Mark) => (
      <MarkRow
        student={student}
        mark={mark}
        rollColumnWidth={rollColumnWidth}
      />
    ),
    [rollColumnWidth],
  );
  return (
    <StudentCollection
      {...layoutProps}
      columnCount={1}
      renderContent={renderContent}
    />
  );
}
