import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import {
  EmptyState,
  IconCircle,
  PillButton,
  ScreenScrollView,
} from '../../components';
import type { ClassGroup } from '../../types/entities';
import ArchivedBanner from './ArchivedBanner';
import MarkTodayButton from './MarkTodayButton';

interface NoStudentsStateProps {
  classGroup: ClassGroup;
}

export default function NoStudentsState({
  classGroup,
}: NoStudentsStateProps): JSX.Element {
  const navigation = useNavigation();
  const params = { classId: classGroup.id };
  return (
    <ScreenScrollView>
      {classGroup.archived && <ArchivedBanner classGroup={classGroup} />}
      <MarkTodayButton classGroup={classGroup} />
      <EmptyState
        illustration={<IconCircle icon={Users} tone="success" />}
        title="No students yet"
        message="To start marking, add students one at a time or import the whole list from a CSV or Excel file."
      >
        <PillButton
          icon={UserPlus}
          label="Add student"
          onPress={() => navigation.navigate('AddStudent', params)}
        />
        <PillButton
          variant="secondary"
          icon={FileSpreadsheet}
          label="Import"
          onPress={() => navigation.navigate('ImportStudents', params)}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
