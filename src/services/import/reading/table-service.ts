import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { ImportError } from '../import-error';
import type { Table } from '../import-types';
import { readDelimitedText } from './delimited-text-service';
import {
  readHtmlTables,
  readOleWorkbook,
  readXmlWorkbook,
  readZipWorkbook,
} from './workbook-service';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const MARKUP_START = /^\s*<[a-z!?]/i;
const XML_WORKBOOK_TAG = /<(ss:)?Workbook\s/;

// PDF, JSON, RTF, vCard and MIME would otherwise parse as delimited text.
const OTHER_FORMAT_START = /^\s*(%PDF-|\{|\[\s*[[\]{"]|BEGIN:V|MIME-Version:)/;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Selects the parser by content, because exports often have a wrong extension. */
export function readTable(bytes: Uint8Array): Table {
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return readZipWorkbook(bytes);
  }
  if (hasSignature(bytes, OLE_SIGNATURE)) {
    return readOleWorkbook(bytes);
  }

  const text = legacyHookDecode(bytes);
  if (text.includes('\0') || OTHER_FORMAT_START.test(text)) {
    throw new ImportError('parseError', 'The content is not a table');
  }
  if (text.includes('\uFFFD')) {
    throw new ImportError('invalidEncoding', 'The text contains U+FFFD');
  }
  if (!MARKUP_START.test(text)) {
    return readDelimitedText(text);
  }
  return XML_WORKBOOK_TAG.test(text)
    ? readXmlWorkbook(text)
    : readHtmlTables(text);
}
