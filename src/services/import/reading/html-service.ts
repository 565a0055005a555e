import { ImportError } from '../import-error';

const COMMENT_OR_SCRIPT = /<!--[^]*?(-->|$)|<script\b[^]*?(<\/script>|$)/gi;
const INLINE_TAG = /<\/?(a|b|i|u|em|font|span|strong)\b[^<>]*>/gi;
const TABLE_TAG = /<\/?table\b[^<>]*>/gi;
const CELL_START_TAG = /<t[dh]\b/gi;
const ROW_PREFIX = /(<tr\b[^<>]*>)[^]*?(?=<t[dhr]\b|$)/gi;

/** Rewrites every table in `html` as one table that SheetJS reads in full. */
export function flattenHtmlTables(html: string): string {
  const content = html.replace(COMMENT_OR_SCRIPT, '');
  const tableIndex = content.search(TABLE_TAG);
  if (tableIndex < 0) {
    throw new ImportError('parseError', 'The markup has no <table> element');
  }
  const rowMarkup = content
    .slice(tableIndex)
    // SheetJS drops the white space beside a tag, which would join two words.
    .replace(INLINE_TAG, '')
    // It stops at the first </table>, even that of a nested table.
    .replace(TABLE_TAG, '</td>')
    // It splits cells at their end tags, which are optional in HTML.
    .replace(CELL_START_TAG, '</td>$&')
    // It skips a row that has anything before its first cell.
    .replace(ROW_PREFIX, '$1');
  return `<html><table>${rowMarkup}</table></html>`;
}
