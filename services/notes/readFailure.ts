import { NoteTooLargeError } from '@/services/downloads/downloads';
import { SourceError } from '@/services/sources/sourceError';

import { NoteReadError } from './noteReader';

export type ReadFailure =
  'missing' | 'notUtf8' | 'tooLarge' | 'offline' | 'unauthorized' | 'failed';

/** Classifies why a note or an attachment could not be opened. */
export function getReadFailure(error: unknown): ReadFailure {
  if (error instanceof NoteReadError) return error.reason;
  if (error instanceof NoteTooLargeError) return 'tooLarge';
  if (!(error instanceof SourceError)) return 'failed';
  switch (error.code) {
    case 'notFound':
      return 'missing';
    case 'unreachable':
    case 'notDownloaded':
      return 'offline';
    case 'unauthorized':
      return 'unauthorized';
    default:
      return 'failed';
  }
}
