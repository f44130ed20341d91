import { useEffect, useState } from 'react';

import { showToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';
import { i18n } from '@/i18n/i18n';
import type { NoteSession } from '@/services/notes/noteSession';
import { getReadFailure, type ReadFailure } from '@/services/notes/readFailure';
import type { OpenVault } from '@/services/vaults/openVault';
import type { NoteTarget } from '@/store/useNotePaneStore';

interface OpenResult {
  session?: NoteSession;
  failure?: ReadFailure;
}

async function openSession(vault: OpenVault, entryId: number): Promise<OpenResult> {
  try {
    const session = await vault.notes.openSession(entryId);
    void Promise.allSettled([
      vault.recents.recordOpen(entryId),
      vault.sync.revalidateNote(entryId),
    ]);
    return { session };
  } catch (error) {
    return { failure: getReadFailure(error) };
  }
}

function releaseSession(vault: OpenVault, session: NoteSession): void {
  vault.notes
    .releaseSession(session)
    .catch(() => showToast({ message: i18n.t('note.notices.saveFailed'), tone: 'error' }));
}

/** Holds the note's session while the component is mounted. Both results are absent while loading. */
export function useNoteSession(target: NoteTarget) {
  const vault = useVault();
  const [result, setResult] = useState<OpenResult>({});
  const [retryCount, setRetryCount] = useState(0);

  // An equal `target` also opens again: the session may have moved on to a conflict copy.
  useEffect(() => {
    let isCurrent = true;
    const opening = openSession(vault, target.entryId);
    void opening.then((openResult) => isCurrent && setResult(openResult));
    return () => {
      isCurrent = false;
      void opening.then(({ session }) => session && releaseSession(vault, session));
    };
  }, [vault, target, retryCount]);

  function retryOpen(): void {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryOpen };
}
