import type { JSX } from 'react';
import { useClassGroup } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/routes';
import DayEditor from './DayEditor';

export default function MarkAttendanceScreen({
  navigation,
  route,
}: ScreenProps<'MarkAttendance'>): JSX.Element {
  const { classId, date, studentId } = route.params;
  const classGroup = useClassGroup(classId);
  // The key resets the marks and filters when the date changes.
  return (
    <DayEditor
      key={`${classId}/${date}`}
      classGroup={classGroup}
      date={date}
      highlightedStudentId={studentId}
      onChangeDate={selectedDate =>
        navigation.setParams({ date: selectedDate })
      }
    />
  );
}
