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
