import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { DeviceAdapters, OutputFile } from '../../types/adapters';
import { prepareOutputFile } from '../files/output-file-service';
import { formatMonthRange } from './month-range-service';
import {
  buildReport,
  type Report,
  type ReportRequest,
} from './report-data-service';
import { renderReportHtml } from './report-html-service';

const MAX_FILE_NAME_BYTES = 255;

// An allowlist, because file systems, URIs and receiving apps each reserve
// different characters. Persian and Indic spelling needs the join controls.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}\p{Join_Control}()+'’_-]+/gu;

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    // iOS decomposes file names, which can triple the size of a character.
    byteCount += utf8fromString(character.normalize('NFD')).length;
    if (byteCount > maxByteCount) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText.trimEnd();
}

/** "Physics 11B Mar 2027 - Apr 2027.pdf". A student's name precedes the class name. */
export function getReportFileName({
  classGroup,
  student,
  range,
}: Report): string {
  const suffix = ` ${formatMonthRange(range)}.pdf`;
  const subject = `${student?.name ?? ''} ${classGroup.name}`
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim();
  return /[\p{L}\p{N}]/u.test(subject)
    ? truncateToBytes(subject, MAX_FILE_NAME_BYTES - suffix.length) + suffix
    : `Attendance${suffix}`;
}

export async function createReportFile(
  {
    fileSystem,
    pdfRenderer,
  }: Pick<DeviceAdapters, 'fileSystem' | 'pdfRenderer'>,
  request: ReportRequest,
): Promise<OutputFile> {
  const report = buildReport(request);
  const file = await prepareOutputFile(
    fileSystem,
    getReportFileName(report),
    'application/pdf',
  );
  await pdfRenderer.renderPdf(renderReportHtml(report), file.path);
  return file;
}
