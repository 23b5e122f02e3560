type Reason = 'tooLarge' | 'tooManyRows' | 'tooManyFiles' | 'unsupported';

/** The device refused the picked files before uploading them. */
export class HistoryFileError extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(`the picked files were refused: ${reason}`);
    this.reason = reason;
  }
}

export type FileErrorReason = Reason | 'unreadable';

/** Any other error comes from the picker, the file system or a corrupt archive. */
export function getFileErrorReason(error: Error): FileErrorReason {
  return error instanceof HistoryFileError ? error.reason : 'unreadable';
}
