import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/constants/colors';
import type { VaultCondition } from '@/services/vaults/vaultCondition';

export const CONDITION_STYLES: Record<VaultCondition, { icon: LucideIcon; tone: Tone }> = {
  authError: { icon: KeyRound, tone: 'error' },
  needsConfirmation: { icon: CloudAlert, tone: 'warning' },
  waitingForWifi: { icon: WifiOff, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  indexing: { icon: RefreshCw, tone: 'accent' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  failed: { icon: CloudAlert, tone: 'error' },
  paused: { icon: CirclePause, tone: 'warning' },
  uploadPending: { icon: CloudUpload, tone: 'accent' },
  ready: { icon: CloudCheck, tone: 'success' },
};
