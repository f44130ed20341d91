import { diffDocuments } from './documentDiff';
import { createDocument } from './noteBuffer';
import type { NoteSession } from './noteSession';

/** A native text input sends its whole text with every keystroke. */
export const MAX_PLAIN_TEXT_LENGTH = 200_000;

/**
 * Applies what was typed between two values of a native text input. Changes to the session that
 * the input does not show yet are kept.
 */
export function applyInputText(session: NoteSession, previousText: string, text: string): void {
  const previousDocument = createDocument(previousText);
  const typedChanges = diffDocuments(previousDocument, createDocument(text));
  const changes = previousDocument.eq(session.document)
    ? typedChanges
    : typedChanges.map(diffDocuments(previousDocument, session.document), true);
  session.applyEdit(changes, 'user');
}
