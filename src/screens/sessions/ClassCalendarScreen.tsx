import type { JSX } from 'react';
import {
  MonthGrid,
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
} from '../../components';
import { TARGET_PERCENT, WARNING_PERCENT } from '../../constants/thresholds';
import { useCalendar } from '../../hooks/useCalendar';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useClassGroup } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/routes';
import { getMonth } from '../../utils/date-utils';
import ArchivedBanner from '../classes/ArchivedBanner';
import EmptyMonthState from './EmptyMonthState';
import MonthOverview from './MonthOverview';

const LEGEND_ENTRIES = [
  { tone: 'success', label: `${TARGET_PERCENT}% or more` },
  { tone: 'warning', label: `${WARNING_PERCENT}–${TARGET_PERCENT - 1}%` },
  { tone: 'danger', label: `Under ${WARNING_PERCENT}%` },
] as const;

export default function ClassCalendarScreen({
  route,
}: ScreenProps<'ClassCalendar'>): JSX.Element {
  const classGroup = useClassGroup(route.params.classId);
  const classTitle = useClassTitle(classGroup);
  const calendar = useCalendar(classGroup);
  const monthSessions = calendar.context.sessions.filter(
    ({ date }) => getMonth(date) === calendar.month,
  );

  return (
    <ScreenContainer>
      <ScreenHeader title="Calendar" subtitle={classTitle} />
      <ScreenScrollView>
        {classGroup.archived && <ArchivedBanner classGroup={classGroup} />}
        <MonthGrid
          calendar={calendar}
          indicator="dot"
          legendEntries={LEGEND_ENTRIES}
        />
        {monthSessions.length > 0 ? (
          <MonthOverview calendar={calendar} monthSessions={monthSessions} />
        ) : (
          <EmptyMonthState calendar={calendar} />
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
