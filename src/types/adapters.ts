import type { ComponentType } from 'react';
import type { AppearanceSetting, LocalDate } from './entities';

/** Synchronous key-value storage. Every method throws on failure. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
}

export type FileKind = 'spreadsheet' | 'backup';

export interface PickedFile {
  /** The original file name, for display only. */
  name: string;
  /** The path of the copy in the cache. */
  path: string;
  /** A directory that contains only the copy. The caller deletes it. */
  directory: string;
}

export interface OutputFile {
  /** Equal to the last segment of `path`. */
  name: string;
  path: string;
  mimeType: string;
}

export interface FilePicker {
  /**
   * Copies the picked file into the cache. Resolves to null on cancel. May reject
   * with FileSizeError, without copying, when it exceeds `maxMegabytes`.
   */
  pickFile(kind: FileKind, maxMegabytes: number): Promise<PickedFile | null>;
  /** Opens the system save dialog. Resolves to false on cancel. */
  saveFile(file: OutputFile): Promise<boolean>;
}

/** Paths are absolute and not URI-encoded. */
export interface FileSystem {
  cacheDirectory: string;
  getFileSize(path: string): Promise<number>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Creates parent directories too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Deletes recursively, and accepts a missing path. */
  deletePath(path: string): Promise<void>;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareFile(file: OutputFile): Promise<void>;
}

export interface PdfRenderer {
  /** Writes an A4 landscape PDF to `outputPath`. Rejects on failure or timeout. */
  renderPdf(html: string, outputPath: string): Promise<void>;
}

export interface SplashScreen {
  hideSplash(): void;
}

export interface SystemAppearance {
  /** Applies the setting to native views such as the date picker. */
  setAppearance(appearance: AppearanceSetting): void;
}

/** The picker is open while mounted. */
export interface DatePickerProps {
  date: LocalDate;
  maximumDate: LocalDate;
  /** Called after `onClose`, unless the user cancelled. */
  onSelect(date: LocalDate): void;
  /** The parent must unmount the picker here. */
  onClose(): void;
}

export interface DeviceAdapters {
  storage: KeyValueStorage;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  pdfRenderer: PdfRenderer;
  splashScreen: SplashScreen;
  systemAppearance: SystemAppearance;
  DatePicker: ComponentType<DatePickerProps>;
}
