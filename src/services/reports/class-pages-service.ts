import { TABLE } from '../../themes/report-metrics';
import { formatDate } from '../../utils/date-utils';
import { formatCount, joinDetails } from '../../utils/text-utils';
import {
  renderColumns,
  renderMarkCell,
  renderPercentCell,
  renderSummaryCells,
  renderTableHead,
  renderWeekday,
} from './cell-html-service';
import {
  calculateRowAreaHeight,
  createPageTitle,
  renderUserText,
  type PageTitle,
  type ReportPage,
} from './page-html-service';
import { paginateRows } from './pagination-service';
import type { Report, ReportMonth } from './report-data-service';
import {
  calculateColumnWidths,
  calculateRowLayout,
  type ColumnWidths,
  type RowLayout,
} from './table-layout-service';

function renderTableHeader(
  { sessions }: ReportMonth,
  widths: ColumnWidths,
): string {
  const columns = [
    widths.roll > 0 ? renderColumns(widths.roll) : '',
    renderColumns(widths.name),
    renderColumns(widths.day, sessions.length),
  ];
  const cells = [
    widths.roll > 0 ? '<th>Roll</th>' : '',
    '<th class="label">Student</th>',
    ...sessions.map(
      ({ date }) =>
        `<th>${formatDate(date, 'dayOfMonth')}${renderWeekday(date)}</th>`,
    ),
  ];
  return renderTableHead(columns, cells);
}

function renderStudentRow(
  { row, height, hasSmallFont }: RowLayout,
  widths: ColumnWidths,
): string {
  const { name, rollNo } = row.student;
  const fontClass = hasSmallFont ? ' small' : '';
  const cells = [
    widths.roll > 0
      ? `<td class="roll${fontClass}">${renderUserText(rollNo ?? '')}</td>`
      : '',
    `<td class="label${fontClass}">${renderUserText(name)}</td>`,
    ...row.marks.map(mark => renderMarkCell(mark)),
    renderSummaryCells(row),
  ];
  return `<tr style="height:${height}px">${cells.join('')}</tr>`;
}

function renderTotals(
  { sessions, rows, counts }: ReportMonth,
  widths: ColumnWidths,
): string {
  // Three digits fit the narrowest day column only in the small font.
  const attributes = rows.length > 99 ? ' class="small"' : '';
  const cells = [
    widths.roll > 0 ? '<td></td>' : '',
    '<td class="label">Total present</td>',
    ...sessions.map(
      ({ presentIds }) => `<td${attributes}>${presentIds.length}</td>`,
    ),
    `<td></td>${renderPercentCell(counts)}<td></td>`,
  ];
  return `<tfoot><tr>${cells.join('')}</tr></tfoot>`;
}

function buildMonthPages(month: ReportMonth, title: PageTitle): ReportPage[] {
  const widths = calculateColumnWidths(month);
  const pages = paginateRows(
    month.rows.map(row => calculateRowLayout(row, widths)),
    calculateRowAreaHeight(title) - TABLE.totalRowHeight,
  );
  const period = formatDate(month.month, 'monthYear');
  const summary = joinDetails(
    `${formatCount(month.dayCount, 'day')} marked`,
    formatCount(month.rows.length, 'student'),
  );
  const header = renderTableHeader(month, widths);

  return pages.map((rows, pageIndex) => {
    const body = rows.map(row => renderStudentRow(row, widths)).join('\n');
    const totals =
      pageIndex === pages.length - 1 ? renderTotals(month, widths) : '';
    const tableHtml = `<table>${header}<tbody>${body}</tbody>${totals}</table>`;
    return { title, period, summary, hasUnmarkedDays: false, tableHtml };
  });
}

/** Each month starts a page. Each page has its own table: iOS does not repeat `thead`. */
export function buildClassPages({ classGroup, months }: Report): ReportPage[] {
  const title = createPageTitle(classGroup.name, [
    classGroup.note,
    'Attendance register',
  ]);
  return months.flatMap(month => buildMonthPages(month, title));
}
