import type { AttendanceCounts, LocalDate, Mark } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import {
  formatFraction,
  formatPercent,
} from '../sessions/statistics-format-service';
import { isBelowTarget } from '../sessions/statistics-service';
import type { ReportRow } from './report-data-service';

const MARK_SYMBOLS: Record<Mark, string> = {
  present: 'P',
  absent: 'A',
  notCounted: '–',
};

const SUMMARY_HEADER_CELLS = '<th>Present</th><th>Month</th><th>Overall</th>';

export function renderColumns(width: number, columnCount: number = 1): string {
  return `<col span="${columnCount}" style="width:${width}px">`;
}

/** The columns and the header row, which ends with the summary headers. */
export function renderTableHead(columns: string[], cells: string[]): string {
  return `${columns.join('')}<thead><tr>${cells.join('')}${SUMMARY_HEADER_CELLS}</tr></thead>`;
}

export function renderWeekday(date: LocalDate): string {
  const weekday = formatDate(date, 'shortWeekday').slice(0, 2);
  return `<p>${weekday}</p>`;
}

export function renderMarkCell(mark: Mark, captionHtml: string = ''): string {
  const attributes = mark === 'absent' ? ' class="absent"' : '';
  return `<td${attributes}>${captionHtml}${MARK_SYMBOLS[mark]}</td>`;
}

export function renderPercentCell(counts: AttendanceCounts): string {
  const attributes = isBelowTarget(counts) ? ' class="below-target"' : '';
  return `<td${attributes}>${formatPercent(counts)}</td>`;
}

export function renderSummaryCells(row: ReportRow): string {
  return (
    `<td>${formatFraction(row.monthCounts)}</td>` +
    renderPercentCell(row.monthCounts) +
    renderPercentCell(row.overallCounts)
  );
}
