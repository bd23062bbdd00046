export type ImportErrorCode =
  | 'unsupportedFormat'
  | 'unsupportedEncoding'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'nestingTooDeep'
  | 'tooManySymbols'
  | 'tooManyNotes'
  | 'tooManyBars'
  | 'tooManyVoices'
  | 'tooManyVerses'
  | 'damagedFile'
  | 'invalidSyntax'
  | 'invalidKey'
  | 'invalidTimeSignature'
  | 'invalidDuration'
  | 'invalidPitch'
  | 'noNotes';

export interface SourceLocation {
  /** One-based line of a text file. */
  line?: number;
  /** Bar number as the source counts it. */
  bar?: number;
}

function formatLocation({ line, bar }: SourceLocation): string {
  const linePrefix = line === undefined ? '' : `line ${line}: `;
  const barPrefix = bar === undefined ? '' : `bar ${bar}: `;
  return linePrefix + barPrefix;
}

/** The only error that an importer throws. The app words it from `code` and `location`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly detail: string;
  readonly location: SourceLocation;

  constructor(
    code: ImportErrorCode,
    detail: string,
    location: SourceLocation = {},
  ) {
    super(formatLocation(location) + detail);
    this.name = 'ImportError';
    this.code = code;
    this.detail = detail;
    this.location = location;
  }
}

/** Adds `location` to an `ImportError`. Any other error is returned unchanged. */
export function addErrorLocation(
  error: unknown,
  location: SourceLocation,
): unknown {
  return error instanceof ImportError
    ? new ImportError(error.code, error.detail, {
        ...location,
        ...error.location,
      })
    : error;
}

/** Calls `parse`, and adds `location` to an `ImportError` that it throws. */
export function parseAtLocation<Result>(
  location: SourceLocation,
  parse: () => Result,
): Result {
  try {
    return parse();
  } catch (error) {
    throw addErrorLocation(error, location);
  }
}
