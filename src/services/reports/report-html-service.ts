import { escapeUTF8 } from 'entities/escape';
import { PAGE } from '../../themes/report-metrics';
import { formatDate } from '../../utils/date-utils';
import { joinDetails } from '../../utils/text-utils';
import { buildClassPages } from './class-pages-service';
import { formatMonthRange } from './month-range-service';
import { renderPage } from './page-html-service';
import type { Report } from './report-data-service';
import { REPORT_STYLE_SHEET } from './report-style-service';
import { buildStudentPages } from './student-pages-service';

/** A paginated A4 landscape document with no script and no external resource. */
export function renderReportHtml(report: Report): string {
  const { classGroup, student, range, exportDate } = report;
  const pages = student
    ? buildStudentPages(report, student)
    : buildClassPages(report);
  const exportLabel = `Exported ${formatDate(exportDate, 'fullDate')}`;
  const sections = pages.map((page, index) =>
    renderPage(
      page,
      joinDetails(`Page ${index + 1} of ${pages.length}`, exportLabel),
    ),
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE.width}">
<title>${escapeUTF8((student ?? classGroup).name)} ${formatMonthRange(range)}</title>
<style>${REPORT_STYLE_SHEET}</style>
</head>
<body>${sections.join('\n')}</body>
</html>`;
}
