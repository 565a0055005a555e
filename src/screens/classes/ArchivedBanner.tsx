import Archive from 'lucide-react-native/icons/archive';
import type { JSX } from 'react';
import { Banner } from '../../components';
import type { ClassGroup } from '../../types/entities';
import { useClassArchiving } from './useClassArchiving';

interface ArchivedBannerProps {
  classGroup: ClassGroup;
}

export default function ArchivedBanner({
  classGroup,
}: ArchivedBannerProps): JSX.Element {
  const toggleArchived = useClassArchiving();
  return (
    <Banner
      icon={Archive}
      tone="warning"
      message="Archived, so it can't be marked"
      action={{ label: 'Unarchive', onPress: () => toggleArchived(classGroup) }}
    />
  );
}
