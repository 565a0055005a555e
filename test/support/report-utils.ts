import { decodeHTML } from 'entities';
import { buildClass, TODAY } from './builders';

export function buildReportRequest(overrides = {}) {
  return {
    classGroup: buildClass(),
    roster: [],
    sessions: [],
    range: { startMonth: '2027-01', endMonth: '2027-12' },
    exportDate: TODAY,
    ...overrides,
  };
}

/** An element ends at its end tag or, without one, at its next sibling. */
function extractElements(html, tagName) {
  return html
    .split(new RegExp(`<${tagName}\\b[^>]*>`))
    .slice(1)
    .map(content => content.split(`</${tagName}>`)[0]);
}

function extractTexts(html, tagName) {
  return extractElements(html, tagName).map(content =>
    decodeHTML(content.replace(/<[^>]+>/g, '')).trim(),
  );
}

/** The text of each page. `rows` excludes the table header and the totals. */
export function parseReportPages(html) {
  return extractElements(html, 'section').map(page => ({
    title: extractTexts(page, 'h1')[0],
    period: extractTexts(page, 'h2')[0],
    text: extractTexts(page, 'p').join('\n'),
    header: extractTexts(extractElements(page, 'thead')[0], 'th'),
    rows: extractElements(extractElements(page, 'tbody')[0], 'tr').map(row =>
      extractTexts(row, 'td'),
    ),
    totals: extractElements(page, 'tfoot').flatMap(row =>
      extractTexts(row, 'td'),
    ),
  }));
}

/** Parses the file that the share sheet received last. The fake PDF holds its HTML. */
export function readSharedReport({ shareSheet, fileSystem }) {
  const [file] = shareSheet.shareFile.mock.lastCall;
  return parseReportPages(
    Buffer.from(fileSystem.readBytes(file.path)).toString(),
  );
}
