import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { radii } from '@/constants/spacing';
import { useVisibleSyncValue } from '@/hooks/sync/useSyncStatus';
import { createThemedStyles } from '@/hooks/useTheme';
import { useVault } from '@/hooks/vaults/useVault';
import { getVaultCondition } from '@/services/vaults/vaultCondition';

import { CONDITION_STYLES } from './conditionStyles';

const ROTATION_TIMING = { duration: 1200, easing: Easing.linear };

export function SyncButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const condition = useVisibleSyncValue(useVault(), getVaultCondition);
  const { icon, tone } = CONDITION_STYLES[condition];
  return (
    <View>
      <IconButton
        icon={icon}
        label={t('sync.button', { status: t(`sync.label.${condition}`) })}
        variant="muted"
        color={condition === 'ready' ? 'text' : tone}
        onPress={onPress}
      />
      {(condition === 'syncing' || condition === 'indexing') && <ActivityRing />}
    </View>
  );
}

function ActivityRing() {
  const styles = useStyles();
  const degrees = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  useFocusEffect(
    useCallback(() => {
      degrees.set(withRepeat(withTiming(degrees.get() + 360, ROTATION_TIMING), -1));
      return () => cancelAnimation(degrees);
    }, [degrees]),
  );
  return <Animated.View style={[styles.ring, rotation]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderTopColor: colors.accent,
  },
}));
