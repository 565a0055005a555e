import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import type { TileLabel } from '../../services/students/tile-label-service';
import type { Mark } from '../../types/entities';
import MarkBackground from './MarkBackground';

const TILE_ICON_SIZE = 14;

const MARK_ICONS: Record<Mark, JSX.Element | null> = {
  present: (
    <ThemedIcon
      icon={Check}
      color="successText"
      size={TILE_ICON_SIZE}
      strokeWidth={3.5}
    />
  ),
  absent: null,
  notCounted: (
    <ThemedIcon
      icon={CircleMinus}
      color="textSecondary"
      size={TILE_ICON_SIZE}
    />
  ),
};

interface MarkTileProps {
  studentId: string;
  label: TileLabel;
  mark: Mark;
}

export default function MarkTile({
  studentId,
  label: { shortRollNumber, lines },
  mark,
}: MarkTileProps): JSX.Element {
  const palette = usePalette();
  const textColor = mark === 'notCounted' ? 'textSecondary' : 'text';
  const borderColor = mark === 'absent' ? palette.outline : palette.border;
  return (
    <View
      style={[styles.tile, shortRollNumber === null && styles.cornerPadding]}
    >
      <MarkBackground
        studentId={studentId}
        color={mark === 'present' ? 'successSurface' : 'background'}
        style={mark !== 'present' && [styles[mark], { borderColor }]}
      />
      <View style={shortRollNumber === null ? styles.corner : styles.heading}>
        {MARK_ICONS[mark]}
        {shortRollNumber !== null && (
          <ThemedText
            variant="heading"
            color={textColor}
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.rollNumber}
          >
            {shortRollNumber}
          </ThemedText>
        )}
      </View>
      {lines.map((line, index) => (
        <ThemedText
          key={index}
          variant="footnote"
          color={shortRollNumber === null ? textColor : 'textSecondary'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {line}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', minHeight: 52, padding: 3 },
  absent: { borderWidth: 1.5, borderStyle: 'dashed' },
  notCounted: { borderWidth: 1, borderStyle: 'solid' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  corner: { position: 'absolute', top: 2, right: 4 },
  cornerPadding: { paddingTop: 10 },
  rollNumber: { flexShrink: 1 },
});
