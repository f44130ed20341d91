import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TextButton } from '@/components/ui/TextButton';
import { useSyncLabel } from '@/hooks/sync/useSyncLabel';
import { getBaseName } from '@/services/files/paths';
import { updateSettings, useSettingsStore } from '@/store/useSettingsStore';

const SORT_OPTIONS = [
  { value: 'name', icon: ArrowDownAZ },
  { value: 'modified', icon: Clock },
] as const;

/** Memoised, because the caption beside it changes many times a second during a sync. */
const SortButton = memo(function SortButton() {
  const { t } = useTranslation();
  const sort = useSettingsStore((settings) => settings.fileSort);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sortLabel = t(`files.sort.${sort}`);

  return (
    <>
      <TextButton
        label={sortLabel}
        aria-label={t('files.sort.button', { sort: sortLabel })}
        trailingIcon={sort === 'name' ? ArrowDownAZ : ArrowDown}
        onPress={() => setIsSheetVisible(true)}
      />
      <PickerSheet
        isVisible={isSheetVisible}
        title={t('files.sort.title')}
        options={SORT_OPTIONS.map((option) => ({
          ...option,
          label: t(`files.sort.${option.value}`),
          description: t(`files.sort.${option.value}Description`),
        }))}
        value={sort}
        onChange={(fileSort) => updateSettings({ fileSort })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});

interface DirectoryTitleProps {
  directoryPath: string;
  /** Undefined while the directory loads. */
  noteCount: number | undefined;
}

export function DirectoryTitle({ directoryPath, noteCount }: DirectoryTitleProps) {
  const { t } = useTranslation();
  const syncLabel = useSyncLabel();
  return (
    <ScreenTitle
      title={getBaseName(directoryPath) || t('common.tabs.Files')}
      caption={
        noteCount ? `${t('files.noteCount', { count: noteCount })} · ${syncLabel}` : syncLabel
      }
      trailing={<SortButton />}
    />
  );
}
