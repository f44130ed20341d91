import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';
import type { VaultEntry } from '@/services/files/fileStore';
import { getBaseName, getNoteTitle, getParentPath, isTrashedPath } from '@/services/files/paths';

interface NoteHeaderProps {
  leading: ReactNode;
  entry: VaultEntry | null | undefined;
  statusLabel?: string;
  /** The buttons at the right. */
  children?: ReactNode;
  onRename?(): void;
}

export function NoteHeader({ leading, entry, statusLabel, children, onRename }: NoteHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const path = entry?.path ?? '';
  const directoryName = isTrashedPath(path) ? '' : getBaseName(getParentPath(path));
  const caption = [directoryName, statusLabel].filter(Boolean).join(' · ');

  return (
    <View style={styles.header}>
      {leading}
      <Pressable
        role={onRename ? 'button' : 'heading'}
        accessibilityHint={onRename && t('note.renameHint')}
        pressedScale={1}
        onPress={onRename}
        style={styles.titles}
      >
        <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {getNoteTitle(path)}
        </Text>
        {caption !== '' && (
          <Text
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
      </Pressable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  titles: {
    flex: 1,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
}));
