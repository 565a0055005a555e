import type {
  DeviceAdapters,
  KeyValueStorage,
  OutputFile,
} from '../../src/types/adapters';
import BrowserDatePicker from './BrowserDatePicker';
import { createMemoryFileSystem } from './memory-file-system';

function openFileDialog(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserAdapters(
  storage: KeyValueStorage,
): DeviceAdapters {
  const fileSystem = createMemoryFileSystem();

  function createFileUrl(path: string, type: string): string {
    const bytes = new Uint8Array(fileSystem.readBytes(path));
    return URL.createObjectURL(new Blob([bytes], { type }));
  }

  function downloadFile({ name, path, mimeType }: OutputFile): void {
    const link = document.createElement('a');
    link.href = createFileUrl(path, mimeType);
    link.download = name;
    link.click();
  }

  return {
    storage,
    fileSystem,
    DatePicker: BrowserDatePicker,

    filePicker: {
      async pickFile() {
        const file = await openFileDialog();
        if (!file) {
          return null;
        }
        const bytes = new Uint8Array(await file.arrayBuffer());
        return fileSystem.storePickedFile(file.name, bytes);
      },
      async saveFile(file) {
        downloadFile(file);
        return true;
      },
    },

    // The "PDF" holds the report HTML, which opens in a tab that can be printed.
    pdfRenderer: {
      async renderPdf(html, outputPath) {
        fileSystem.files.set(outputPath, new TextEncoder().encode(html));
      },
    },

    shareSheet: {
      async shareFile(file) {
        if (file.mimeType === 'application/pdf') {
          window.open(createFileUrl(file.path, 'text/html'));
        } else {
          downloadFile(file);
        }
      },
    },

    splashScreen: {
      hideSplash() {
        // The preview has no splash screen.
      },
    },

    systemAppearance: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
  };
}
