import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { SKIP_INTERVAL_MS } from '@/services/recording/playback';

const DIRECTIONS = {
  back: { Glyph: RotateCcw, labelKey: 'recording.player.skipBack', deltaMs: -SKIP_INTERVAL_MS },
  forward: { Glyph: RotateCw, labelKey: 'recording.player.skipForward', deltaMs: SKIP_INTERVAL_MS },
} as const;

interface SkipButtonProps {
  direction: keyof typeof DIRECTIONS;
  onSkip(deltaMs: number): void;
}

export function SkipButton({ direction, onSkip }: SkipButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Glyph, labelKey, deltaMs } = DIRECTIONS[direction];
  const seconds = SKIP_INTERVAL_MS / 1000;

  return (
    <Pressable
      aria-label={t(labelKey, { seconds })}
      pressedScale={0.92}
      onPress={() => onSkip(deltaMs)}
      style={styles.button}
    >
      <Glyph size={30} strokeWidth={1.4} color={colors.text} />
      <Text variant="tabLabel" allowFontScaling={false} style={styles.seconds}>
        {seconds}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seconds: { position: 'absolute' },
});
