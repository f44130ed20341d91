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

// nativeInput.ts explains why these keys stay unbound.
const navigationKeymap = standardKeymap.filter(
  ({ key, mac }) => !/Enter|Backspace|Delete/.test(key ?? mac ?? ''),
);

export const keyBindings = [
  keymap.of([
    { key: 'Tab', run: bindCommand('indent'), shift: bindCommand('outdent') },
    { key: 'Alt-ArrowUp', run: moveLineUp },
    { key: 'Alt-ArrowDown', run: moveLineDown },
    ...navigationKeymap,
  ]),
  shortcutHandler,
];
