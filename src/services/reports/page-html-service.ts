import { escapeUTF8 } from 'entities/escape';
import { MAX_CLASS_NOTE_LENGTH } from '../../constants/limits';
import { TARGET_PERCENT } from '../../constants/thresholds';
import {
  CONTENT_HEIGHT,
  FONTS,
  HEADER,
  TABLE,
} from '../../themes/report-metrics';
import { joinDetails } from '../../utils/text-utils';
import { estimateTextHeight, estimateTextWidth } from './text-width-service';

/** Unescaped user text, repeated on every page. */
export interface PageTitle {
  name: string;
  details: string[];
}

export interface ReportPage {
  title: PageTitle;
  period: string;
  summary: string;
  /** Whether the table has blank cells for days without a session. */
  hasUnmarkedDays: boolean;
  tableHtml: string;
}

// The class note of a restored backup has no length limit.
function truncateDetail(detail: string): string {
  const characters = Array.from(detail);
  return characters.length > MAX_CLASS_NOTE_LENGTH
    ? `${characters.slice(0, MAX_CLASS_NOTE_LENGTH).join('')}…`
    : detail;
}

export function createPageTitle(
  name: string,
  details: Array<string | null>,
): PageTitle {
  return {
    name,
    details: details.flatMap(detail => (detail ? truncateDetail(detail) : [])),
  };
}

function isLongTitle({ name }: PageTitle): boolean {
  return estimateTextWidth(name, FONTS.title) > HEADER.titleWidth;
}

/** The height that remains for rows under the page header and the table header. */
export function calculateRowAreaHeight(title: PageTitle): number {
  const nameFont = isLongTitle(title) ? FONTS.longTitle : FONTS.title;
  const subtitle = joinDetails(...title.details);
  const textHeight = Math.max(
    estimateTextHeight(title.name, nameFont, HEADER.titleWidth) +
      estimateTextHeight(subtitle, FONTS.subtitle, HEADER.titleWidth),
    FONTS.period.lineHeight + FONTS.subtitle.lineHeight,
  );
  const headerHeight = textHeight + HEADER.ruleHeight + 2 * HEADER.ruleGap;
  return (
    CONTENT_HEIGHT - headerHeight - TABLE.headerRowHeight - TABLE.borderWidth
  );
}

/** Escapes `text`, and isolates its direction from the surrounding text. */
export function renderUserText(text: string): string {
  return `<bdi>${escapeUTF8(text)}</bdi>`;
}

function formatLegend({ hasUnmarkedDays }: ReportPage): string {
  return joinDetails(
    'P present',
    'A absent',
    '– not counted',
    hasUnmarkedDays ? 'Blank: not marked' : null,
    `Shaded percentage: below ${TARGET_PERCENT}%`,
    'Overall: from the first marked day to the end of that month',
  );
}

// HTML makes these end tags optional, and they are a third of a typical table.
function removeOptionalEndTags(tableHtml: string): string {
  return tableHtml.replace(/<\/(td|th|tr)>/g, '');
}

export function renderPage(page: ReportPage, footnote: string): string {
  const { title, period, summary, tableHtml } = page;
  return `<section class="page">
<div class="content">
<header>
<div class="title">
<h1${isLongTitle(title) ? ' class="long"' : ''}>${renderUserText(title.name)}</h1>
<p>${joinDetails(...title.details.map(renderUserText))}</p>
</div>
<div class="period"><h2>${period}</h2><p>${summary}</p></div>
</header>
${removeOptionalEndTags(tableHtml)}
</div>
<footer>
<div><p>${formatLegend(page)}</p><p>${footnote}</p></div>
<p class="signature">Signature</p>
</footer>
</section>`;
}
