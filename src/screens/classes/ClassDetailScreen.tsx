import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';
import { useClassGroup } from '../../hooks/useRecord';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRoster } from '../../redux';
import type { ScreenProps } from '../../types/routes';
import ClassMenu from './ClassMenu';
import NoStudentsState from './NoStudentsState';
import RosterList from './RosterList';

export default function ClassDetailScreen({
  route,
}: ScreenProps<'ClassDetail'>): JSX.Element {
  const { classId } = route.params;
  const classGroup = useClassGroup(classId);
  const hasStudents = useStoreSelector(
    state => selectRoster(state, classId).length > 0,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <ScreenContainer>
      <ScreenHeader
        title={classGroup.name}
        subtitle={classGroup.note}
        actions={[
          {
            icon: EllipsisVertical,
            label: 'Class options',
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      />
      {hasStudents ? (
        <RosterList classGroup={classGroup} />
      ) : (
        <NoStudentsState classGroup={classGroup} />
      )}
      <ClassMenu
        classGroup={isMenuOpen ? classGroup : null}
        onClose={() => setIsMenuOpen(false)}
      />
    </ScreenContainer>
  );
}
