import FileText from 'lucide-react-native/icons/file-text';
import { Fragment, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  PercentBadge,
  SectionLabel,
  ThemedIcon,
  ThemedText,
} from '../../components';
import type { MarkedMonth } from '../../services/reports/marked-month-service';
import { ROW_STYLE, SPACING } from '../../themes';
import { formatDate } from '../../utils/date-utils';
import { formatCount } from '../../utils/text-utils';

interface ReportMonthListProps {
  months: MarkedMonth[];
  isStudentReport: boolean;
}

export default function ReportMonthList({
  months,
  isStudentReport,
}: ReportMonthListProps): JSX.Element {
  return (
    <>
      <View style={styles.section}>
        <SectionLabel>In this report</SectionLabel>
        <Card role="list">
          {months.map(({ month, dayCount, counts }, index) => (
            <Fragment key={month}>
              {index > 0 && <Divider />}
              <View accessible role="listitem" style={styles.row}>
                <ThemedIcon icon={FileText} color="successText" />
                <View style={styles.texts}>
                  <ThemedText variant="label">
                    {formatDate(month, 'monthYear')}
                  </ThemedText>
                  <ThemedText variant="caption" color="textSecondary">
                    {formatCount(dayCount, 'day')} marked
                  </ThemedText>
                </View>
                <PercentBadge counts={counts} />
              </View>
            </Fragment>
          ))}
        </Card>
      </View>
      <ThemedText variant="caption" color="textSecondary">
        {isStudentReport
          ? "Holds only this student's marks and percentages, so you can send it to a parent."
          : "Each month starts on a new A4 page, with every student's marks and percentages."}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  row: { ...ROW_STYLE, paddingVertical: 10 },
  texts: { flex: 1 },
});
