import { useCallback, useMemo, type JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import { createTileLabels } from '../../services/students/tile-label-service';
import type { Mark, Student } from '../../types/entities';
import { calculateColumnCount } from './grid-layout-utils';
import MarkTile from './MarkTile';
import StudentCollection, { type MarkLayoutProps } from './StudentCollection';

export default function MarkGrid(layoutProps: MarkLayoutProps): JSX.Element {
  const { students } = layoutProps.day;
  const { width, fontScale } = useWindowDimensions();
  const labels = useMemo(() => createTileLabels(students), [students]);
  const renderContent = useCallback(
    ({ id }: Student, mark: Mark) => (
      <MarkTile studentId={id} label={labels.get(id)!} mark={mark} />
    ),
    [labels],
  );
  return (
    <StudentCollection
      {...layoutProps}
      columnCount={calculateColumnCount([...labels.values()], width, fontScale)}
      renderContent={renderContent}
    />
  );
}
