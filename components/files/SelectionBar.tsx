import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { iconSizes, layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import type { EntrySelection } from '@/hooks/files/useEntrySelection';
import { useHideTabBar } from '@/hooks/navigation/useTabBar';
import { createThemedStyles } from '@/hooks/useTheme';

function BarButton({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: Action & { isDisabled: boolean }) {
  const styles = useStyles();
  const enabledColor = isDestructive ? 'error' : 'text';
  const color = isDisabled ? 'controlOutline' : enabledColor;
  return (
    <Pressable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      {icon && <Icon icon={icon} size={iconSizes.md} color={color} />}
      <Text variant="button" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The bulk actions, which take the tab bar's position in selection mode. */
export function SelectionBar({ selection }: { selection: EntrySelection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestMove, trashEntries } = useEntryActions();
  const { selectedEntries, endSelection } = selection;
  const isEmpty = selectedEntries.length === 0;
  useHideTabBar(true);

  function trashSelection() {
    endSelection();
    void trashEntries(selectedEntries);
  }

  return (
    <FloatingBar role="toolbar">
      <BarButton
        label={t('files.move')}
        icon={FolderInput}
        isDisabled={isEmpty}
        onPress={() => requestMove(selectedEntries, endSelection)}
      />
      <View style={styles.divider} />
      <BarButton
        isDestructive
        label={t('common.delete')}
        icon={Trash2}
        isDisabled={isEmpty}
        onPress={trashSelection}
      />
    </FloatingBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: layout.touchTarget,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.floatingBorder },
}));
