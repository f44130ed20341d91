import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { useCreateNote } from '@/hooks/files/useCreateNote';

import { CreateButton } from './CreateButton';
import { NewDirectorySheet } from './NewDirectorySheet';
import { TemplateSheets } from './TemplateSheets';

/** Everything that can be created in `directoryPath`. */
export const CreateMenu = memo(function CreateMenu({ directoryPath }: { directoryPath: string }) {
  const { t } = useTranslation();
  const { createUntitledNote, openDailyNote } = useCreateNote();
  const [visibleSheet, setVisibleSheet] = useState<'directory' | 'template' | null>(null);

  const actions: Action[] = [
    {
      label: t('files.createMenu.note'),
      icon: FilePlus,
      onPress: () => createUntitledNote(directoryPath),
    },
    {
      label: t('files.createMenu.directory'),
      icon: FolderPlus,
      onPress: () => setVisibleSheet('directory'),
    },
    { label: t('files.createMenu.dailyNote'), icon: CalendarDays, onPress: openDailyNote },
    {
      label: t('files.createMenu.fromTemplate'),
      icon: LayoutTemplate,
      onPress: () => setVisibleSheet('template'),
    },
  ];

  return (
    <>
      <CreateButton actions={actions} />
      <NewDirectorySheet
        parentPath={directoryPath}
        isVisible={visibleSheet === 'directory'}
        onClose={() => setVisibleSheet(null)}
      />
      <TemplateSheets
        directoryPath={directoryPath}
        isVisible={visibleSheet === 'template'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
});
