import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { iconSizes, layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useReturnToNote } from '@/hooks/recording/useReturnToNote';
import { getNoteTitle } from '@/services/files/paths';
import type { NoteSession } from '@/services/notes/noteSession';

export function ReturnToNoteButton({
  vaultId,
  session,
}: {
  vaultId: string;
  session: NoteSession;
}) {
  const { t } = useTranslation();
  const returnToNote = useReturnToNote();
  const entry = useStore(session.store, (state) => state.entry);
  const title = getNoteTitle(entry.path);

  return (
    <Pressable
      aria-label={t('recording.returnToNote', { title })}
      onPress={() => returnToNote(vaultId, entry.id)}
      style={styles.button}
    >
      <Text
        variant="rowTitle"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Icon icon={ChevronRight} size={iconSizes.sm} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
