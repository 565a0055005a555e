export type ImportErrorCode =
  | 'parseError'
  | 'noDataRows'
  | 'invalidEncoding'
  | 'rowLimitExceeded'
  | 'fileSizeExceeded';

export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** Set when an unbalanced quotation mark caused a `parseError`. */
  readonly quoteRowNumber?: number;

  constructor(code: ImportErrorCode, message: string, quoteRowNumber?: number) {
    super(message);
    this.code = code;
    this.quoteRowNumber = quoteRowNumber;
  }
}
