import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { EditorConnection } from '@/services/notes/editorConnection';
import { findFirstMatch } from '@/services/search/textMatches';
import type { NoteTarget } from '@/store/useNotePaneStore';

import { revealSubpath } from './revealSubpath';

/** After the first load, shows the search match or the section that `target` asks for. */
export function useInitialTarget(editor: EditorConnection, target: NoteTarget): void {
  const isLoaded = useStore(editor.store, ({ loadCount }) => loadCount > 0);

  const showTarget = useEffectEvent(() => {
    const range = target.terms && findFirstMatch(editor.session.document.toString(), target.terms);
    if (range) editor.postMessage({ type: 'reveal', range });
    if (target.subpath) revealSubpath(editor, target.subpath);
    if (target.startEditing) editor.focus();
  });

  useEffect(() => {
    if (isLoaded) showTarget();
  }, [isLoaded]);
}
