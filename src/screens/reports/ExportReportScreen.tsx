import { useMemo, type JSX } from 'react';
import {
  ChipGroup,
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
} from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useClassGroup } from '../../hooks/useRecord';
import { useStoreSelector } from '../../hooks/useStore';
import {
  selectClassSessions,
  selectRoster,
  selectStudentById,
} from '../../redux';
import { listMarkedMonths } from '../../services/reports/marked-month-service';
import { isMonthInRange } from '../../services/reports/month-range-service';
import type { ScreenProps } from '../../types/routes';
import { getMonth } from '../../utils/date-utils';
import { joinDetails } from '../../utils/text-utils';
import EmptyRangeState from './EmptyRangeState';
import MonthRangeFields from './MonthRangeFields';
import ReportMonthList from './ReportMonthList';
import ShareReportFooter from './ShareReportFooter';
import { useMonthRange } from './useMonthRange';

const SHORTCUT_OPTIONS = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'allMonths', label: 'All months' },
] as const;

export default function ExportReportScreen({
  route,
}: ScreenProps<'ExportReport'>): JSX.Element {
  const { classId, studentId } = route.params;
  const classGroup = useClassGroup(classId);
  const classTitle = useClassTitle(classGroup);
  const student = useStoreSelector(state =>
    selectStudentById(state, studentId),
  );
  const roster = useStoreSelector(state => selectRoster(state, classId));
  const sessions = useStoreSelector(state =>
    selectClassSessions(state, classId),
  );
  const exportDate = useCurrentDate();
  const currentMonth = getMonth(exportDate);

  // A backup from another time zone can have a session in the next month.
  const markedMonths = useMemo(
    () =>
      listMarkedMonths(sessions, studentId).filter(
        ({ month }) => month <= currentMonth,
      ),
    [sessions, studentId, currentMonth],
  );
  const { range, shortcut, setSelection } = useMonthRange(
    currentMonth,
    markedMonths.at(0)?.month,
  );
  const reportMonths = markedMonths.filter(({ month }) =>
    isMonthInRange(month, range),
  );
  const isEmpty = reportMonths.length === 0;

  return (
    <ScreenContainer>
      <ScreenHeader
        title="Export PDF"
        subtitle={joinDetails(student?.name, classTitle)}
      />
      <ScreenScrollView>
        <ChipGroup
          options={SHORTCUT_OPTIONS}
          selectedValue={shortcut}
          onSelect={setSelection}
        />
        <MonthRangeFields
          range={range}
          maximumMonth={currentMonth}
          markedMonths={markedMonths}
          onChange={setSelection}
        />
        {isEmpty ? (
          <EmptyRangeState lastMarkedMonth={markedMonths.at(-1)?.month} />
        ) : (
          <ReportMonthList
            months={reportMonths}
            isStudentReport={student !== undefined}
          />
        )}
      </ScreenScrollView>
      <ShareReportFooter
        request={{ classGroup, roster, sessions, student, range, exportDate }}
        isDisabled={isEmpty}
      />
    </ScreenContainer>
  );
}
