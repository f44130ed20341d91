import { useEffect, useState } from 'react';

import { showToast } from '@/hooks/toast';
import { useVault } from '@/hooks/useVault';
import { i18n } from '@/i18n/i18n';
import type { NoteSession } from '@/services/notes/noteSession';
import { getReadFailure, type ReadFailure } from '@/services/notes/readFailure';
import type { OpenVault } from '@/services/vaults/openVault';

interface OpenResult {
  session?: NoteSession;
  failure?: ReadFailure;
}

function releaseSession(vault: OpenVault, session: NoteSession): void {
  vault.notes
    .releaseSession(session)
    .catch(() => showToast({ message: i18n.t('note.notices.saveFailed'), tone: 'error' }));
}

/** Holds the note's session while the component is mounted. Both results are absent while loading. */
export function useNoteSession(entryId: number) {
  const vault = useVault();
  const [result, setResult] = useState<OpenResult>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    const opening = vault.notes.openSession(entryId).then<OpenResult, OpenResult>(
      (session) => ({ session }),
      (error) => ({ failure: getReadFailure(error) }),
    );
    void opening.then(async (openResult) => {
      if (isMounted) setResult(openResult);
      if (!openResult.session) return;
      await Promise.allSettled([
        vault.recents.recordOpen(entryId),
        vault.sync.revalidateNote(entryId),
      ]);
    });
    return () => {
      isMounted = false;
      void opening.then(({ session }) => session && releaseSession(vault, session));
    };
  }, [vault, entryId, retryCount]);

  function retryOpen(): void {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryOpen };
}
