import { nativeFiles, nativeModules } from '../../fakes/fake-native-modules';
import { pdfRenderer } from '../../../src/native/pdf-renderer';

const { convert } = nativeModules.HtmlToPdf;
const OUTPUT_PATH = '/cache/report.pdf';
const TIMEOUT_MS = 60_000;

/** The next conversion writes `content`, unless it is null, after `delayMs`. */
function enqueueConversion(content, delayMs = 1000) {
  const filePath = '/tmp/PDF_123.pdf';
  convert.mockImplementationOnce(async () => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (content !== null) {
      nativeFiles.set(filePath, Buffer.from(content));
    }
    return { filePath, numberOfPages: '1' };
  });
}

function enqueueUnsettledConversion() {
  convert.mockReturnValueOnce(new Promise(() => {}));
}

async function renderReport() {
  const render = pdfRenderer.renderPdf('<p>', OUTPUT_PATH);
  await Promise.allSettled([render, jest.runAllTimersAsync()]);
  return render;
}

test('requests a white A4 landscape page without padding', async () => {
  enqueueConversion('%PDF');
  await renderReport();
  expect(convert).toHaveBeenCalledWith({
    html: '<p>',
    width: 842,
    height: 595,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('moves the temporary file to outputPath', async () => {
  enqueueConversion('%PDF');
  await renderReport();
  expect([...nativeFiles]).toEqual([[OUTPUT_PATH, Buffer.from('%PDF')]]);
});

test('replaces an existing file at outputPath', async () => {
  nativeFiles.set(OUTPUT_PATH, Buffer.from('previous'));
  enqueueConversion('%PDF');
  await renderReport();
  expect(String(nativeFiles.get(OUTPUT_PATH))).toBe('%PDF');
});

test.each([
  ['empty', '', '0 bytes'],
  ['missing', null, 'ENOENT'],
])(
  'rejects and leaves no file when the PDF is %s',
  async (_state, content, expectedMessage) => {
    enqueueConversion(content);
    await expect(renderReport()).rejects.toThrow(expectedMessage);
    expect(nativeFiles.size).toBe(0);
  },
);

test('rejects when the conversion fails', async () => {
  convert.mockRejectedValueOnce(new Error('Layout failed'));
  await expect(renderReport()).rejects.toThrow('Layout failed');
});

test('renders again after a timeout', async () => {
  enqueueUnsettledConversion();
  await expect(renderReport()).rejects.toThrow('TIMEOUT_MS');
  enqueueConversion('%PDF');
  await renderReport();
  expect(nativeFiles.has(OUTPUT_PATH)).toBe(true);
});

test('deletes a file that is written after the timeout', async () => {
  enqueueConversion('%PDF', TIMEOUT_MS + 1);
  await expect(renderReport()).rejects.toThrow('TIMEOUT_MS');
  expect(nativeFiles.size).toBe(0);
});

test('starts a conversion only after the previous one ends', async () => {
  enqueueConversion('first', 1000);
  enqueueConversion('second', 1000);
  pdfRenderer.renderPdf('<p>', '/cache/first.pdf');
  pdfRenderer.renderPdf('<p>', '/cache/second.pdf');
  await jest.advanceTimersByTimeAsync(999);
  expect(convert).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(convert).toHaveBeenCalledTimes(2);
});
