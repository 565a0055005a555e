import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { lightPalette } from '../themes';
import type { PdfRenderer } from '../types/adapters';
import { createSerialQueue } from '../utils/queue-utils';
import { fileSystem } from './file-system';

// On iOS, generatePDF never settles after a load failure.
const TIMEOUT_MS = 60_000;

const PAGE_OPTIONS = {
  // A4 landscape, in points.
  width: 842,
  height: 595,
  // iOS defaults to a padded, beige page.
  padding: 0,
  bgColor: lightPalette.background,
};

// The native module supports one conversion at a time.
const enqueueTask = createSerialQueue();

/** Resolves to the path of a temporary file, which the caller deletes. */
function generateTemporaryPdf(html: string): Promise<string> {
  const conversion = generatePDF({ ...PAGE_OPTIONS, html });
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new Error(`generatePDF exceeded TIMEOUT_MS=${TIMEOUT_MS}`));
    }, TIMEOUT_MS);
    conversion
      .then(({ filePath }) =>
        hasTimedOut ? fileSystem.deletePath(filePath) : resolve(filePath),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

async function writePdf(html: string, outputPath: string): Promise<void> {
  const temporaryPath = await generateTemporaryPdf(html);
  try {
    // On iOS, generatePDF resolves even when its write fails.
    if ((await fileSystem.getFileSize(temporaryPath)) === 0) {
      throw new Error(`generatePDF wrote 0 bytes to path=${temporaryPath}`);
    }
    // On iOS, moveFile rejects an existing destination.
    await fileSystem.deletePath(outputPath);
    await moveFile(temporaryPath, outputPath);
  } finally {
    await fileSystem.deletePath(temporaryPath);
  }
}

export const pdfRenderer: PdfRenderer = {
  renderPdf: (html, outputPath) =>
    enqueueTask(() => writePdf(html, outputPath)),
};
