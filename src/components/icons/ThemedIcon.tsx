import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZE, type ColorName } from '../../themes';

interface ThemedIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export default function ThemedIcon({
  icon: Icon,
  color = 'text',
  size = ICON_SIZE,
  strokeWidth = 2,
}: ThemedIconProps): JSX.Element {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Icon color={palette[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
