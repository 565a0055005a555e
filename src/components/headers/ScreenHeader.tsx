import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../themes';
import BackButton from '../buttons/BackButton';
import IconButton, { type IconButtonProps } from '../buttons/IconButton';
import ThemedText from '../texts/ThemedText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  actions?: IconButtonProps[];
}

export default function ScreenHeader({
  title,
  subtitle,
  actions = [],
}: ScreenHeaderProps): JSX.Element {
  // Equal side widths keep the title centred.
  const sideStyle = [
    styles.side,
    { width: MIN_TOUCH_SIZE * Math.max(1, actions.length) },
  ];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <BackButton />
      </View>
      <View style={styles.titles}>
        <ThemedText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      <View style={sideStyle}>
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  side: { flexDirection: 'row' },
  titles: { flex: 1 },
});
