export type SourceErrorCode =
  // The whole source is unusable.
  | 'unauthorized'
  | 'unreachable'
  | 'certificate'
  | 'rootMissing'
  | 'throttled'
  // One path is affected.
  | 'notFound'
  | 'alreadyExists'
  | 'forbidden'
  | 'locked'
  | 'quotaExceeded'
  | 'tooLarge'
  | 'invalidName'
  | 'notDownloaded'
  | 'invalidResponse'
  | 'serverError';

/** `message` names the request and the status. It never contains a credential. */
export class SourceError extends Error {
  constructor(
    readonly code: SourceErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'SourceError';
  }
}

const SOURCE_WIDE_CODES: readonly SourceErrorCode[] = [
  'unauthorized',
  'unreachable',
  'certificate',
  'rootMissing',
  'throttled',
];

/** True for a `SourceError` that affects one path, so that work on other paths can continue. */
export function isPathError(error: unknown): error is SourceError {
  return error instanceof SourceError && !SOURCE_WIDE_CODES.includes(error.code);
}

export function hasErrorCode(error: unknown, ...codes: SourceErrorCode[]): error is SourceError {
  return error instanceof SourceError && codes.includes(error.code);
}
