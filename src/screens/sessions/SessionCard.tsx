import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  PercentBadge,
  PressableSurface,
  ThemedText,
} from '../../components';
import {
  formatFraction,
  formatPercent,
} from '../../services/sessions/statistics-format-service';
import {
  getAttendanceTone,
  sumSessionCounts,
} from '../../services/sessions/statistics-service';
import { MAX_FIXED_FONT_SCALE, SPACING, TONE_COLORS } from '../../themes';
import type { LocalDate, Session } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';

interface SessionCardProps {
  session: Session;
  isDisabled: boolean;
  onPress(date: LocalDate): void;
}

export default function SessionCard({
  session,
  isDisabled,
  onPress,
}: SessionCardProps): JSX.Element {
  const { date } = session;
  const counts = sumSessionCounts([session]);
  const absentCount = counts.marked - counts.present;
  const presentText = `${formatFraction(counts)} present`;
  const absentText =
    absentCount > 0 ? `${absentCount} absent` : 'Nobody absent';

  return (
    <PressableSurface
      aria-label={`${formatDate(date, 'fullDate')}, ${presentText}, ${absentText}, ${formatPercent(counts)}`}
      disabled={isDisabled}
      onPress={() => onPress(date)}
    >
      <Card
        accentColor={TONE_COLORS[getAttendanceTone(counts)].accent}
        style={styles.card}
      >
        <View style={styles.date}>
          <ThemedText
            variant="heading"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {formatDate(date, 'dayOfMonth')}
          </ThemedText>
          <ThemedText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {formatDate(date, 'shortWeekday')}
          </ThemedText>
        </View>
        <Divider />
        <View style={styles.texts}>
          <ThemedText variant="label">{presentText}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {absentText}
          </ThemedText>
        </View>
        <PercentBadge counts={counts} />
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  date: { alignItems: 'center', width: 40 },
  texts: { flex: 1, paddingLeft: SPACING.xs },
});
