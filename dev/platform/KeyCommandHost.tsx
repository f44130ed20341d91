import { useEffect } from 'react';

import type { CommandKey, KeyCommandHostProps } from '@/platform/keyCommands';

const COMMAND_KEYS_BY_CODE: Record<string, CommandKey> = {
  KeyB: 'b',
  KeyI: 'i',
  KeyK: 'k',
  KeyF: 'f',
  KeyN: 'n',
  KeyO: 'o',
};

/** Control also acts as Command, because browsers reserve some Command shortcuts. */
export function KeyCommandHost({ children, onCommand }: KeyCommandHostProps) {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const key = COMMAND_KEYS_BY_CODE[event.code];
      if (!key || !(event.metaKey || event.ctrlKey)) return;
      event.preventDefault();
      onCommand(key);
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onCommand]);

  return children;
}
