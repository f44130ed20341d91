import { showToast } from '@/hooks/toast';
import { i18n } from '@/i18n/i18n';
import { findSubpathRange } from '@/services/markdown/sections';
import type { EditorConnection } from '@/services/notes/editorConnection';

/** Scrolls to the heading or block that `subpath` names, or says that the note has none. */
export function revealSubpath(editor: EditorConnection, subpath: string): void {
  const range = findSubpathRange(editor.session.document.toString(), subpath);
  if (range) editor.postMessage({ type: 'reveal', range: { from: range.from, to: range.from } });
  else showToast({ message: i18n.t('note.links.subpathMissing', { subpath }), tone: 'warning' });
}
