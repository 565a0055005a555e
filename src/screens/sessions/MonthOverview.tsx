import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatisticsCard } from '../../components';
import type { Calendar } from '../../hooks/useCalendar';
import { canOpenDay } from '../../services/sessions/calendar-service';
import { formatPercent } from '../../services/sessions/statistics-format-service';
import { sumSessionCounts } from '../../services/sessions/statistics-service';
import { SPACING } from '../../themes';
import type { Session } from '../../types/entities';
import SessionCard from './SessionCard';

interface MonthOverviewProps {
  calendar: Calendar;
  /** Oldest first. */
  monthSessions: readonly Session[];
}

/** The totals of a month, then its marked days from newest to oldest. */
export default function MonthOverview({
  calendar: { context, openDay },
  monthSessions,
}: MonthOverviewProps): JSX.Element {
  const totals = sumSessionCounts(monthSessions);
  return (
    <>
      <StatisticsCard
        statistics={[
          { label: 'Attendance', value: formatPercent(totals) },
          { label: 'Days marked', value: monthSessions.length },
          { label: 'Absences', value: totals.marked - totals.present },
        ]}
      />
      <View style={styles.cards}>
        {[...monthSessions].reverse().map(session => (
          <SessionCard
            key={session.date}
            session={session}
            isDisabled={!canOpenDay(context, session.date)}
            onPress={openDay}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
});
