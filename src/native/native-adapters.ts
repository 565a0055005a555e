import type { DeviceAdapters } from '../types/adapters';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';
import { createStorage } from './key-value-store';
import NativeDatePicker from './NativeDatePicker';
import { pdfRenderer } from './pdf-renderer';
import { shareSheet } from './share-sheet';
import { splashScreen } from './splash-screen';
import { systemAppearance } from './system-appearance';

export const nativeAdapters: DeviceAdapters = {
  storage: createStorage(),
  filePicker,
  fileSystem,
  shareSheet,
  pdfRenderer,
  splashScreen,
  systemAppearance,
  DatePicker: NativeDatePicker,
};
