import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { PressableSurface, ThemedIcon, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../themes';

const LABEL = 'Search classes and students';

/** Styled as a search field. The input itself is on the Search screen. */
export default function SearchButton(): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <PressableSurface
      aria-label={LABEL}
      onPress={() => navigation.navigate('Search')}
      style={[styles.button, { backgroundColor: palette.surface }]}
    >
      <ThemedIcon icon={Search} color="textSecondary" size={20} />
      <ThemedText color="textSecondary" numberOfLines={1} style={styles.label}>
        {LABEL}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.row,
  },
  label: { flex: 1 },
});
