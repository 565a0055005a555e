import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { EmptyState, PillButton, ScreenScrollView } from '../../components';
import RestoreButton from '../settings/RestoreButton';
import { useStoreRestore } from '../settings/useStoreRestore';
import RegisterIllustration from './RegisterIllustration';

export default function NoClassesState(): JSX.Element {
  const navigation = useNavigation();
  const restore = useStoreRestore();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<RegisterIllustration />}
        title="No classes yet"
        message="Create a class and add your students. Everything stays on this phone."
      >
        <PillButton
          icon={Plus}
          label="Create class"
          isDisabled={restore.busyLabel !== null}
          onPress={() => navigation.navigate('ClassForm', {})}
        />
        <RestoreButton restore={restore} />
      </EmptyState>
    </ScreenScrollView>
  );
}
