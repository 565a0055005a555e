import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { EmptyState, PillButton, ScreenScrollView } from '../../components';
import RegisterIllustration from './RegisterIllustration';

export default function NoClassesState(): JSX.Element {
  const navigation = useNavigation();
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
          onPress={() => navigation.navigate('ClassForm', {})}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
