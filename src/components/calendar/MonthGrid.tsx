import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Calendar } from '../../hooks/useCalendar';
import {
  canOpenDay,
  getDayStatus,
} from '../../services/sessions/calendar-service';
import { MAX_FIXED_FONT_SCALE } from '../../themes';
import { listMonthWeeks } from '../../utils/calendar-utils';
import { getMonth } from '../../utils/date-utils';
import ThemedText from '../texts/ThemedText';
import CalendarLegend, { type LegendEntries } from './CalendarLegend';
import DayCell, { type DayIndicator } from './DayCell';
import MonthSwitcher from './MonthSwitcher';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface MonthGridProps {
  calendar: Calendar;
  indicator: DayIndicator;
  /** Shown between the days and the legend. */
  caption?: string;
  legendEntries: LegendEntries;
}

export default function MonthGrid({
  calendar: { context, month, setMonth, openDay },
  indicator,
  caption,
  legendEntries,
}: MonthGridProps): JSX.Element {
  return (
    <View>
      <MonthSwitcher
        month={month}
        maximumMonth={getMonth(context.today)}
        onChange={setMonth}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
          <ThemedText
            key={weekdayIndex}
            variant="caption"
            weight="semiBold"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.column}
          >
            {initial}
          </ThemedText>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekdayIndex) =>
            date ? (
              <DayCell
                key={weekdayIndex}
                date={date}
                status={getDayStatus(context, date)}
                indicator={indicator}
                isToday={date === context.today}
                isDisabled={!canOpenDay(context, date)}
                onPress={openDay}
              />
            ) : (
              <View key={weekdayIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
      {caption !== undefined && (
        <ThemedText variant="caption" weight="medium" align="center">
          {caption}
        </ThemedText>
      )}
      <CalendarLegend entries={legendEntries} />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: 2 },
  column: { flex: 1 },
});
