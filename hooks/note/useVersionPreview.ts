import { useMemo } from 'react';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { compareLines } from '@/services/conflicts/lineDiff';
import { decodeText } from '@/services/files/bytes';
import type { NoteVersion } from '@/services/history/versionHistory';
import type { OpenVault } from '@/services/vaults/openVault';

async function readTexts({ history, files }: OpenVault, version: NoteVersion) {
  const versionBytes = await history.readVersion(version.id);
  if (!versionBytes) throw new Error(`Version ${version.id} has expired`);
  const current = await files.readFile(version.entryId);
  return {
    versionText: decodeText(versionBytes),
    currentText: current && decodeText(current.bytes),
  };
}

/** `versionText` is null when it is not UTF-8. `blocks` is null without a note to compare with. */
export function useVersionPreview(version: NoteVersion) {
  const query = useVaultQuery(['versionTexts', version.id], (vault) => readTexts(vault, version));
  const versionText = query.data?.versionText ?? null;
  const currentText = query.data?.currentText ?? null;
  const blocks = useMemo(
    () =>
      versionText === null || currentText === null ? null : compareLines(versionText, currentText),
    [versionText, currentText],
  );
  return { query, versionText, blocks };
}
