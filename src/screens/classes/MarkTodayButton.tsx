import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { JSX } from 'react';
import { PillButton } from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import { selectEnrolledCount } from '../../redux';
import type { ClassGroup } from '../../types/entities';
import { getToday } from '../../utils/date-utils';

interface MarkTodayButtonProps {
  classGroup: ClassGroup;
}

export default function MarkTodayButton({
  classGroup: { id: classId, archived },
}: MarkTodayButtonProps): JSX.Element {
  const navigation = useNavigation();
  const studentCount = useStoreSelector(state =>
    selectEnrolledCount(state, classId),
  );
  return (
    <PillButton
      icon={ListChecks}
      label="Mark attendance"
      isDisabled={archived || studentCount === 0}
      onPress={() =>
        navigation.navigate('MarkAttendance', { classId, date: getToday() })
      }
    />
  );
}
