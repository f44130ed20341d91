import { useCallback } from 'react';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import { i18n } from '@/i18n/i18n';
import type { SystemUi } from '@/platform/systemUi';
import { getImageMimeType } from '@/services/attachments/attachmentTypes';
import type { VaultEntry } from '@/services/files/fileStore';
import { getBaseName } from '@/services/files/paths';
import { getReadFailure } from '@/services/notes/readFailure';
import type { OpenVault } from '@/services/vaults/openVault';

/** A cached file opens sooner than this, and needs no progress message. */
const PROGRESS_DELAY_MS = 400;

/** Further taps on a file that is downloading must not each present a preview. */
const pendingDownloadKeys = new Set<string>();

async function previewAttachment(vault: OpenVault, systemUi: SystemUi, entry: VaultEntry) {
  const downloadKey = `${vault.id}/${entry.id}`;
  if (pendingDownloadKeys.has(downloadKey)) return;
  pendingDownloadKeys.add(downloadKey);

  const message = i18n.t('note.attachments.downloading', { name: getBaseName(entry.path) });
  const timer = setTimeout(() => showToast({ message, tone: 'accent' }), PROGRESS_DELAY_MS);
  try {
    const path = await vault.downloads.fetchFile(entry.id).finally(() => {
      clearTimeout(timer);
      pendingDownloadKeys.delete(downloadKey);
    });
    await systemUi.previewFile(path);
  } catch (error) {
    const key = `note.openFailure.${getReadFailure(error)}` as const;
    showToast({ message: `${i18n.t(`${key}.title`)}. ${i18n.t(`${key}.message`)}`, tone: 'error' });
  }
}

/** Opens an image full screen, and any other file in the system preview. */
export function useOpenAttachment(): (entry: VaultEntry) => void {
  const vault = useVault();
  const { systemUi } = useAppServices().platform;
  const navigation = useAppNavigation();

  return useCallback(
    (entry) => {
      if (getImageMimeType(entry.path)) navigation.navigate('ImageViewer', { entryId: entry.id });
      else void previewAttachment(vault, systemUi, entry);
    },
    [vault, systemUi, navigation],
  );
}
