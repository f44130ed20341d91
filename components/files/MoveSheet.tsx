import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { spacing } from '@/constants/spacing';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import { getDisplayName } from '@/services/fileOperations/entryNames';
import { canMoveInto } from '@/services/fileOperations/planMoves';
import { getParentPath, joinPath } from '@/services/files/paths';
import { closeFileDialogs, useFileDialogStore } from '@/store/useFileDialogStore';

import { Breadcrumbs } from './Breadcrumbs';
import { DirectoryPickerList } from './DirectoryPickerList';
import { NewDirectorySheet } from './NewDirectorySheet';

/** Picks a destination level by level, starting at the vault root. */
export function MoveSheet() {
  const { t } = useTranslation();
  const { moveEntries } = useEntryActions();
  const request = useFileDialogStore((state) => state.moveRequest);
  const [directoryPath, setDirectoryPath] = useState('');
  const [isCreatingDirectory, setIsCreatingDirectory] = useState(false);

  const segments = directoryPath === '' ? [] : directoryPath.split('/');
  const entries = request?.entries ?? [];
  const title =
    entries.length === 1 && entries[0]
      ? t('files.moving.titleNamed', { name: getDisplayName(entries[0]) })
      : t('files.moving.titleCounted', { count: entries.length });

  function confirmMove() {
    request?.onConfirm?.();
    closeFileDialogs();
    void moveEntries(entries, directoryPath);
  }

  return (
    <Sheet
      isFullHeight
      isScrollable={false}
      isVisible={request !== null}
      title={title}
      onClose={closeFileDialogs}
      onDismissed={() => setDirectoryPath('')}
      headerAction={
        <IconButton
          variant="tinted"
          icon={FolderPlus}
          label={t('files.createMenu.directory')}
          onPress={() => setIsCreatingDirectory(true)}
        />
      }
      footer={
        <SheetButtons
          confirmLabel={t('files.moving.confirm')}
          isDisabled={entries.every((entry) => getParentPath(entry.path) === directoryPath)}
          onConfirm={confirmMove}
          onCancel={closeFileDialogs}
        />
      }
    >
      <View style={styles.breadcrumbs}>
        <Breadcrumbs
          segments={segments}
          onSelectAncestor={(depth) => setDirectoryPath(joinPath(...segments.slice(0, depth)))}
        />
      </View>
      <DirectoryPickerList
        key={directoryPath}
        directoryPath={directoryPath}
        canOpen={(path) => entries.every((entry) => canMoveInto(entry, path))}
        onOpen={setDirectoryPath}
      />
      <NewDirectorySheet
        parentPath={directoryPath}
        isVisible={isCreatingDirectory}
        onCreated={setDirectoryPath}
        onClose={() => setIsCreatingDirectory(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ breadcrumbs: { marginVertical: -spacing.sm } });
