import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMPORT_UNPACKED_MEGABYTES,
} from '../../../constants/limits';
import { ImportError } from '../import-error';
import { assertRowLimit } from './row-utils';

const LARGE_WORKBOOK_MEGABYTES = 2;
const CHUNK_BYTE_COUNT = 16_384;
const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const CELL_VALUE = />[^<>]+<\/[vt]>/g;

/** Sums the sizes in the ZIP directory without inflating any entry. */
function getUnpackedMegabytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount / BYTES_PER_MEGABYTE;
}

function listXmlTags(bytes: Uint8Array, path: string): string[] {
  const entry = unzipSync(bytes, { filter: ({ name }) => name === path })[path];
  return entry ? strFromU8(entry).split('<') : [];
}

/** Such as "worksheets/sheet1.xml". Undefined for a format other than .xlsx. */
function findFirstVisibleSheetPath(bytes: Uint8Array): string | undefined {
  const relationshipId = listXmlTags(bytes, WORKBOOK_PATH)
    .find(tag => /^sheet\s/.test(tag) && !/state="\w*hidden"/i.test(tag))
    ?.match(/r:id="(.+?)"/)?.[1];
  return listXmlTags(bytes, RELATIONSHIPS_PATH)
    .find(tag => tag.includes(`Id="${relationshipId}"`))
    ?.match(/worksheets\/[^"]+/)?.[0];
}

/** Inflates only as much of the sheet as it takes to exceed the row limit. */
function assertSheetRowLimit(bytes: Uint8Array, sheetPath: string): void {
  // Equal rows count once, because blank rows can store an empty shared string.
  const distinctRows = new Set<string>();
  let incompleteRow = '';

  const unzip = new Unzip(entry => {
    if (entry.name !== `xl/${sheetPath}`) {
      return;
    }
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      // Latin-1, because a chunk can end inside a UTF-8 sequence.
      const rows = (incompleteRow + strFromU8(chunk, true)).split('</row>');
      incompleteRow = rows.pop() ?? '';
      rows.forEach(row => distinctRows.add(String(row.match(CELL_VALUE))));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    assertRowLimit(distinctRows.size);
  }
}

/** Rejects an oversized workbook before SheetJS inflates and parses all of it. */
export function assertZipLimits(bytes: Uint8Array): void {
  const unpackedMegabytes = getUnpackedMegabytes(bytes);
  if (unpackedMegabytes > MAX_IMPORT_UNPACKED_MEGABYTES) {
    throw new ImportError(
      'fileSizeExceeded',
      `unpackedMegabytes=${unpackedMegabytes} exceeds ${MAX_IMPORT_UNPACKED_MEGABYTES}`,
    );
  }
  if (unpackedMegabytes > LARGE_WORKBOOK_MEGABYTES) {
    const sheetPath = findFirstVisibleSheetPath(bytes);
    if (sheetPath) {
      assertSheetRowLimit(bytes, sheetPath);
    }
  }
}
