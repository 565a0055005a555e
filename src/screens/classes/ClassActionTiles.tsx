import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface, ThemedIcon, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { MAX_FIXED_FONT_SCALE, RADII, SPACING } from '../../themes';

const TILES = [
  { icon: UserPlus, label: 'Add student', routeName: 'AddStudent' },
  { icon: FileSpreadsheet, label: 'Import', routeName: 'ImportStudents' },
  { icon: CalendarDays, label: 'Calendar', routeName: 'ClassCalendar' },
  { icon: FileText, label: 'Export PDF', routeName: 'ExportReport' },
] as const;

interface ClassActionTilesProps {
  classId: string;
}

export default function ClassActionTiles({
  classId,
}: ClassActionTilesProps): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {TILES.map(({ icon, label, routeName }) => (
        <PressableSurface
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName, { classId })}
          style={[styles.tile, { backgroundColor: palette.surface }]}
        >
          <ThemedIcon icon={icon} color="successText" />
          <ThemedText
            variant="footnote"
            weight="medium"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {label}
          </ThemedText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
