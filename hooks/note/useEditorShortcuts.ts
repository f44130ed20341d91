import type { EditorCommand } from '@/editor/messages';
import { dispatchKeyCommand, useKeyCommand } from '@/hooks/navigation/useKeyCommand';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { usePageMessage } from './usePageMessage';

/** A focused page receives keys itself. These handlers cover the rest of the time. */
export function useEditorShortcuts(
  editor: EditorConnection,
  { isEnabled, onFind }: { isEnabled: boolean; onFind(): void },
): void {
  function runCommand(command: EditorCommand): void {
    editor.focus();
    editor.postMessage({ type: 'runCommand', command });
  }

  useKeyCommand('b', () => runCommand('bold'), { isEnabled });
  useKeyCommand('i', () => runCommand('italic'), { isEnabled });
  useKeyCommand('k', () => runCommand('link'), { isEnabled });
  useKeyCommand('f', onFind, { isEnabled });
  usePageMessage(editor, 'shortcut', ({ key }) => dispatchKeyCommand(key));
}
