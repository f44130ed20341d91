import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Image from 'lucide-react-native/icons/image';

import type { ListRowProps } from '@/components/ui/ListRow';
import type { Formatters } from '@/i18n/formatters';
import { getImageMimeType, isAudioPath } from '@/services/attachments/attachmentTypes';
import type { DirectoryCounts, ListedEntry } from '@/services/browsing/vaultBrowser';
import { MAX_INDEXED_NOTE_BYTES, type VaultEntry } from '@/services/files/fileStore';

function getFileIcon({ kind, path }: VaultEntry): LucideIcon {
  if (kind === 'note') return FileText;
  if (getImageMimeType(path)) return Image;
  return isAudioPath(path) ? AudioLines : File;
}

export function getEntryTile(entry: VaultEntry): Pick<ListRowProps, 'icon' | 'iconTone'> {
  return entry.kind === 'directory'
    ? { icon: Folder, iconTone: 'accent' }
    : { icon: getFileIcon(entry), iconTone: 'muted' };
}

export function formatDirectoryCounts(t: TFunction, counts: DirectoryCounts | undefined): string {
  if (counts?.noteCount) return t('files.noteCount', { count: counts.noteCount });
  if (counts?.otherCount) return t('files.itemCount', { count: counts.otherCount });
  return t('files.noItems');
}

/** `preview` is undefined until the note has been indexed. */
export function formatEntrySummary(
  t: TFunction,
  { formatBytes }: Formatters,
  entry: ListedEntry,
  preview: string | undefined,
): string {
  if (entry.kind === 'directory') return formatDirectoryCounts(t, entry.counts);
  if (entry.kind === 'attachment') return formatBytes(entry.sizeBytes);
  if (entry.sizeBytes > MAX_INDEXED_NOTE_BYTES) {
    return t('files.status.tooLarge', { size: formatBytes(entry.sizeBytes) });
  }
  if (preview !== '') return preview ?? '…';
  if (entry.sizeBytes === 0) return t('files.status.emptyNote');
  // The note has only headings or properties, is not downloaded yet, or is not UTF-8.
  return t('files.status.noPreview', { size: formatBytes(entry.sizeBytes) });
}

/** The row props that replace the summary while an entry is not in sync. */
export function getEntryStatus(
  t: TFunction,
  entry: VaultEntry,
  hasSyncFailure: boolean,
): Pick<ListRowProps, 'icon' | 'iconTone' | 'subtitle' | 'subtitleColor'> | null {
  if (hasSyncFailure) {
    const subtitle = t('files.status.syncFailed');
    return { icon: CircleAlert, iconTone: 'error', subtitle, subtitleColor: 'error' };
  }
  if (entry.isConflictCopy) {
    const subtitle = t('files.status.conflict');
    return { icon: GitCompare, iconTone: 'warning', subtitle, subtitleColor: 'warning' };
  }
  if (entry.isUploadPending) {
    return { subtitle: t('files.status.uploadPending'), subtitleColor: 'warning' };
  }
  return null;
}
