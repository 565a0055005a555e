import { Fragment, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, SPACING, type ColorName } from '../../themes';
import ThemedText from '../texts/ThemedText';
import Card from './Card';
import Divider from './Divider';

interface StatisticsCardProps {
  statistics: Array<{
    label: string;
    value: string | number;
    color?: ColorName;
  }>;
}

export default function StatisticsCard({
  statistics,
}: StatisticsCardProps): JSX.Element {
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value, color }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View
            accessible
            aria-label={`${label}: ${value}`}
            style={styles.cell}
          >
            <ThemedText
              variant="title"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {value}
            </ThemedText>
            <ThemedText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {label}
            </ThemedText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14 },
  cell: { flex: 1, paddingHorizontal: SPACING.xs },
});
