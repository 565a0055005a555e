import Settings from 'lucide-react-native/icons/settings';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ScreenContainer, ThemedText } from '../../components';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSortedClasses } from '../../redux';
import { MAX_FIXED_FONT_SCALE, SCREEN_GUTTER, SPACING } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import { formatDate } from '../../utils/date-utils';
import ClassList from './ClassList';
import NoClassesState from './NoClassesState';

export default function ClassesScreen({
  navigation,
}: ScreenProps<'Classes'>): JSX.Element {
  const today = useCurrentDate();
  const classes = useStoreSelector(selectSortedClasses);
  return (
    <ScreenContainer>
      <View style={styles.header}>
        <View style={styles.titles}>
          <ThemedText variant="caption" color="textSecondary">
            {formatDate(today, 'weekdayDayMonth')}
          </ThemedText>
          <ThemedText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            Classes
          </ThemedText>
        </View>
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {classes.length > 0 ? (
        <ClassList classes={classes} today={today} />
      ) : (
        <NoClassesState />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SCREEN_GUTTER,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
});
