import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { JSX } from 'react';
import IconButton from './IconButton';

export default function BackButton(): JSX.Element {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}
