import type { Student } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import { formatCount } from '../../utils/text-utils';
import { formatRollNumber } from '../students/roster-service';
import {
  renderColumns,
  renderMarkCell,
  renderSummaryCells,
  renderTableHead,
  renderWeekday,
} from './cell-html-service';
import { formatMonthRange } from './month-range-service';
import {
  calculateRowAreaHeight,
  createPageTitle,
  type ReportPage,
} from './page-html-service';
import { paginateRows } from './pagination-service';
import type { Report, ReportMonth } from './report-data-service';

const LABEL_COLUMN_WIDTH = 118;
const DAY_COLUMN_WIDTH = 24;
const MONTH_ROW_HEIGHT = 36;
const DAYS_OF_MONTH = Array.from({ length: 31 }, (_item, index) =>
  String(index + 1),
);

function renderTableHeader(): string {
  const columns = [
    renderColumns(LABEL_COLUMN_WIDTH),
    renderColumns(DAY_COLUMN_WIDTH, DAYS_OF_MONTH.length),
  ];
  const cells = [
    '<th class="label">Attendance</th>',
    ...DAYS_OF_MONTH.map(day => `<th>${day}</th>`),
  ];
  return renderTableHead(columns, cells);
}

function renderMonthRow({ month, sessions, rows: [row] }: ReportMonth): string {
  const cellsByDay = new Map(
    sessions.map(({ date }, index) => [
      formatDate(date, 'dayOfMonth'),
      renderMarkCell(row.marks[index], renderWeekday(date)),
    ]),
  );
  const cells = [
    `<td class="label">${formatDate(month, 'monthYear')}</td>`,
    ...DAYS_OF_MONTH.map(
      day => cellsByDay.get(day) ?? '<td class="unmarked"></td>',
    ),
    renderSummaryCells(row),
  ];
  return `<tr style="height:${MONTH_ROW_HEIGHT}px">${cells.join('')}</tr>`;
}

function formatSummary(months: ReportMonth[]): string {
  const present = months.reduce((sum, { counts }) => sum + counts.present, 0);
  const marked = months.reduce((sum, { counts }) => sum + counts.marked, 0);
  return `Present on ${present} of ${formatCount(marked, 'day')}`;
}

/** One row for each month. Daily totals are omitted: they reveal other students' marks. */
export function buildStudentPages(
  { classGroup, range, months }: Report,
  student: Student,
): ReportPage[] {
  const title = createPageTitle(student.name, [
    classGroup.name,
    classGroup.note,
    formatRollNumber(student.rollNo),
    'Attendance report',
  ]);
  const pages = paginateRows(
    months.map(month => ({ month, height: MONTH_ROW_HEIGHT })),
    calculateRowAreaHeight(title),
  );
  return pages.map(rows => {
    const body = rows.map(({ month }) => renderMonthRow(month)).join('\n');
    return {
      title,
      period: formatMonthRange(range),
      summary: formatSummary(months),
      hasUnmarkedDays: true,
      tableHtml: `<table>${renderTableHeader()}<tbody>${body}</tbody></table>`,
    };
  });
}
