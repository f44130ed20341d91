import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderIcon from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';

import type { SourceType } from '@/services/vaults/vaultRegistry';

export const SOURCE_ICONS: Record<SourceType, LucideIcon> = {
  onedrive: Cloud,
  webdav: Server,
  local: FolderIcon,
};
