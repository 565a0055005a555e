import { createMemoryFileSystem } from '../../dev/adapters/memory-file-system';
import { createFakeStorage } from './fake-storage';
import FakeDatePicker from './FakeDatePicker';

export function createFakeAdapters(storage = createFakeStorage()) {
  const fileSystem = createMemoryFileSystem();
  const pickFile = jest.fn().mockResolvedValue(null);

  return {
    storage,
    fileSystem,
    filePicker: {
      pickFile,
      saveFile: jest.fn().mockResolvedValue(true),
      /** Sets the result of the next pickFile call, which otherwise cancels. */
      enqueueFile(name: string, content: string | Uint8Array) {
        const bytes = Uint8Array.from(Buffer.from(content));
        pickFile.mockImplementationOnce(async () =>
          fileSystem.storePickedFile(name, bytes),
        );
      },
    },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    pdfRenderer: {
      renderPdf: jest.fn(async (html, outputPath) => {
        fileSystem.files.set(outputPath, new TextEncoder().encode(html));
      }),
    },
    splashScreen: { hideSplash: jest.fn() },
    systemAppearance: { setAppearance: jest.fn() },
    DatePicker: FakeDatePicker,
  };
}
