import { useEffect } from 'react';

import { closeFileDialogs } from '@/store/useFileDialogStore';

import { FileTaskProgressCard } from './FileTaskProgressCard';
import { LinkUpdateSheet } from './LinkUpdateSheet';
import { MoveSheet } from './MoveSheet';
import { RenameSheet } from './RenameSheet';

/** The interface of file operations. Mount it once for each open vault, above its screens. */
export function FileDialogs() {
  // An entry id from one vault would name an unrelated entry in the next.
  useEffect(() => closeFileDialogs, []);

  return (
    <>
      <FileTaskProgressCard />
      <RenameSheet />
      <MoveSheet />
      <LinkUpdateSheet />
    </>
  );
}
