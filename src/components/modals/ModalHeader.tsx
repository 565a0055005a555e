import type { JSX } from 'react';
import { View } from 'react-native';
import Divider from '../containers/Divider';
import ThemedText from '../texts/ThemedText';

interface ModalHeaderProps {
  title: string;
  subtitle?: string;
}

/** The title block of a modal with bottom placement. */
export default function ModalHeader({
  title,
  subtitle,
}: ModalHeaderProps): JSX.Element {
  return (
    <>
      <View>
        <ThemedText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {subtitle}
          </ThemedText>
        )}
      </View>
      <Divider />
    </>
  );
}
