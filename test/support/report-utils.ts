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

function extractElements(html, tagPattern) {
  const pattern = new RegExp(`<(${tagPattern})\\b[^>]*>(.*?)</\\1>`, 'gs');
  return Array.from(html.matchAll(pattern), match => match[2]);
}

function extractTexts(html, tagPattern) {
  return extractElements(html, tagPattern).map(content =>
    decodeHTML(content.replace(/<[^>]+>/g, '')),
  );
}

/** The text of each page. `rows` excludes the table header and the totals. */
export function parseReportPages(html) {
  return extractElements(html, 'section').map(page => ({
    title: extractTexts(page, 'h1')[0],
    period: extractTexts(page, 'h2')[0],
    text: extractTexts(page, 'p').join('\n'),
    header: extractTexts(page, 'th'),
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
