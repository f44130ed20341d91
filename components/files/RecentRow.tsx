import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { showFailureToast } from '@/hooks/toast';
import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';

import { EntryRow } from './EntryRow';
import type { RecentItem } from './recentItems';
import { useSwipeActions } from './useSwipeActions';

/** The first row of a card also draws the card's heading. */
export function RecentRow({ item }: { item: RecentItem }) {
  const { t } = useTranslation();
  const { formatDay, formatListDate, formatTime } = useFormatters();
  const { recents } = useVault();
  const openNote = useOpenNote();
  const { renameAction, moveAction, deleteAction } = useSwipeActions(item.entry);
  const { id: entryId, isPinned, usedAt } = item.entry;

  const pinAction: Action = {
    label: t(isPinned ? 'files.recent.unpin' : 'files.recent.pin'),
    icon: isPinned ? PinOff : Pin,
    onPress: () => recents.setPinned(entryId, !isPinned).catch(showFailureToast),
  };

  return (
    <>
      {item.isFirst && (
        <SectionHeader title={isPinned ? t('files.recent.pinned') : formatDay(usedAt)} />
      )}
      <EntryRow
        {...item}
        {...(isPinned && { icon: Pin, iconTone: 'accent' })}
        showsParentName
        detail={isPinned ? formatListDate(usedAt) : formatTime(usedAt)}
        swipeActions={[pinAction, renameAction, moveAction, deleteAction]}
        onPress={() => openNote({ entryId })}
      />
    </>
  );
}
