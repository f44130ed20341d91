import type { ReactNode } from 'react';

/** The Latin letter of a key that was pressed together with Command, under any layout. */
export type CommandKey = 'b' | 'i' | 'k' | 'f' | 'n' | 'o';

/** Fills its parent and reports hardware keyboard shortcuts, whether or not an input is focused. */
export interface KeyCommandHostProps {
  children: ReactNode;
  onCommand(key: CommandKey): void;
}
