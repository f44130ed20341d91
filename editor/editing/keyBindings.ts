import { moveLineDown, moveLineUp, selectAll, standardKeymap } from '@codemirror/commands';
import { EditorView, keymap, type Command } from '@codemirror/view';

import { postToHost } from '@/editor/host/bridge';
import type { EditorCommand } from '@/editor/messages';

import { runCommand } from './commands';

function bindCommand(command: EditorCommand): Command {
  return (view) => {
    runCommand(view, command);
    return true;
  };
}

function bindHostShortcut(key: 'f' | 'n' | 'o'): Command {
  return () => {
    postToHost({ type: 'shortcut', key });
    return true;
  };
}

const SHORTCUTS: Record<string, Command> = {
  a: selectAll,
  b: bindCommand('bold'),
  i: bindCommand('italic'),
  k: bindCommand('link'),
  z: bindCommand('undo'),
  'Shift-z': bindCommand('redo'),
  f: bindHostShortcut('f'),
  n: bindHostShortcut('n'),
  o: bindHostShortcut('o'),
};

/** Under a Korean layout `key` is a jamo, and only `code` names the letter on the key. */
function getShortcutName({ key, code, shiftKey }: KeyboardEvent): string {
  const letter = (/^[ -~]$/.test(key) ? key : code.replace('Key', '')).toLowerCase();
  return shiftKey ? `Shift-${letter}` : letter;
}

const shortcutHandler = EditorView.domEventHandlers({
  keydown(event, view) {
    const hasModifier = (event.metaKey || event.ctrlKey) && !event.altKey;
    return hasModifier && (SHORTCUTS[getShortcutName(event)]?.(view) ?? false);
  },
});

/** CodeMirror's own vertical motion skips the lines that a widget replaces. */
function enterSkippedLine(view: EditorView, isForward: boolean): boolean {
  const { doc, selection } = view.state;
  const line = doc.lineAt(selection.main.head);
  const targetLine = doc.lineAt(view.moveVertically(selection.main, isForward).head);
  if (!selection.main.empty || Math.abs(targetLine.number - line.number) <= 1) return false;
  const anchor = isForward ? line.to + 1 : line.from - 1;
  view.dispatch({ selection: { anchor }, scrollIntoView: true, userEvent: 'select' });
  return true;
}

// nativeInput.ts explains why these keys stay unbound.
const navigationKeymap = standardKeymap.filter(
  ({ key, mac }) => !/Enter|Backspace|Delete/.test(key ?? mac ?? ''),
);

export const keyBindings = [
  keymap.of([
    { key: 'Tab', run: bindCommand('indent'), shift: bindCommand('outdent') },
    { key: 'ArrowUp', run: (view) => enterSkippedLine(view, false) },
    { key: 'ArrowDown', run: (view) => enterSkippedLine(view, true) },
    { key: 'Alt-ArrowUp', run: moveLineUp },
    { key: 'Alt-ArrowDown', run: moveLineDown },
    ...navigationKeymap,
  ]),
  shortcutHandler,
];
