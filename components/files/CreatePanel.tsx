import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import type { Action } from '@/components/ui/action';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { createThemedStyles } from '@/hooks/useTheme';

interface CreatePanelProps {
  actions: readonly Action[];
  onSelect(action: Action): void;
}

/** The tiles above the open create button: two columns, or one row in a short window. */
export function CreatePanel({ actions, onSelect }: CreatePanelProps) {
  const styles = useStyles();
  const isSingleRow = useIsCompactHeight();
  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.sheetEnter)}
      exiting={FadeOut.duration(durationsMs.sheetExit)}
      style={[styles.panel, isSingleRow && styles.singleRowPanel]}
    >
      <View style={styles.grid}>
        {actions.map((action) => (
          <Pressable
            key={action.label}
            aria-label={action.label}
            onPress={() => onSelect(action)}
            style={[styles.tile, isSingleRow && styles.singleRowTile]}
          >
            {action.icon && <IconTile icon={action.icon} />}
            <Text
              variant="rowTitle"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.label}
            >
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  panel: {
    width: '100%',
    maxWidth: 400,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    minHeight: 88,
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  singleRowPanel: { maxWidth: 620 },
  singleRowTile: { flexBasis: 0 },
  label: { textAlign: 'center' },
}));
