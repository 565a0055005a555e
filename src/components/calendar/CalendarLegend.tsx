import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import type { Tone } from '../../types/tones';
import ThemedText from '../texts/ThemedText';
import ToneDot from './ToneDot';

export type LegendEntries = ReadonlyArray<{ tone: Tone; label: string }>;

interface CalendarLegendProps {
  entries: LegendEntries;
}

export default function CalendarLegend({
  entries,
}: CalendarLegendProps): JSX.Element {
  return (
    <View style={styles.legend}>
      {entries.map(({ tone, label }) => (
        <View key={tone} style={styles.entry}>
          <ToneDot tone={tone} />
          <ThemedText variant="caption" color="textSecondary">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
