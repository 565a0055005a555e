import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

interface RolltickLogoProps {
  size: number;
}

export default function RolltickLogo({ size }: RolltickLogoProps): JSX.Element {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Rect width={48} height={48} rx={13} fill={palette.primary} />
        <Path
          d="M11 15h20M11 23h13M11 31h5M22 31l5 5 11-13"
          stroke={palette.onPrimary}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
