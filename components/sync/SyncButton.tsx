import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { forwardRef, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { useSyncValue } from '@/hooks/useSyncStatus';
import { useVault } from '@/hooks/useVault';
import { getVaultCondition } from '@/services/vaults/vaultCondition';

import { CONDITION_STYLES } from './conditionStyles';

const ROTATION_TIMING = { duration: 1400, easing: Easing.linear };

export function SyncButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const condition = useSyncValue(useVault(), getVaultCondition);
  const { icon, tone } = CONDITION_STYLES[condition];
  return (
    <IconButton
      icon={condition === 'syncing' || condition === 'indexing' ? RotatingSyncIcon : icon}
      label={t('sync.button', { status: t(`sync.label.${condition}`) })}
      variant="muted"
      color={condition === 'ready' ? 'text' : tone}
      onPress={onPress}
    />
  );
}

const RotatingSyncIcon: LucideIcon = forwardRef(function RotatingSyncIcon(props, ref) {
  const degrees = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  useEffect(() => degrees.set(withRepeat(withTiming(360, ROTATION_TIMING), -1)), [degrees]);
  return (
    <Animated.View style={style}>
      <RefreshCw ref={ref} {...props} />
    </Animated.View>
  );
});
