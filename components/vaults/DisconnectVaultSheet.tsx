import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PathList } from '@/components/sync/PathList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useIsRecordingInVault } from '@/hooks/recording/useRecorder';
import { useDisconnectVault } from '@/hooks/vaults/useDisconnectVault';

import type { VaultSheetProps } from './vaultSheetProps';

export function DisconnectVaultSheet({ record, ...sheetProps }: VaultSheetProps) {
  const { t } = useTranslation();
  const isRecording = useIsRecordingInVault(record.id);
  return (
    <Sheet {...sheetProps} title={t('vaults.disconnect.title', { name: record.name })}>
      <Text variant="bodySmall" color="textSecondary">
        {t('vaults.disconnect.message')}
      </Text>
      {isRecording ? (
        <Notice tone="warning" message={t('vaults.disconnect.recording')} />
      ) : (
        <DisconnectChoices vaultId={record.id} onCancel={sheetProps.onClose} />
      )}
    </Sheet>
  );
}

function DisconnectChoices({ vaultId, onCancel }: { vaultId: string; onCancel(): void }) {
  const { t } = useTranslation();
  const { pendingChanges, upload, fileExport, disconnection } = useDisconnectVault(vaultId);
  const changes = pendingChanges.data ?? [];

  return (
    <>
      {changes.length > 0 && (
        <>
          <Notice
            tone="warning"
            message={t('vaults.disconnect.pending', { count: changes.length })}
          />
          <PathList items={changes} maxRowCount={3} />
          {upload.isSuccess && (
            <Notice tone="error" message={t('vaults.disconnect.uploadFailed')} />
          )}
          <Button
            label={t('vaults.disconnect.upload')}
            icon={CloudUpload}
            variant="tinted"
            isBusy={upload.isPending}
            onPress={upload.mutate}
          />
          {changes.some(({ isExportable }) => isExportable) && (
            <Button
              label={t('vaults.disconnect.export')}
              icon={Share}
              variant="tinted"
              isBusy={fileExport.isPending}
              onPress={fileExport.mutate}
            />
          )}
        </>
      )}
      {pendingChanges.isError && <Notice tone="error" message={t('common.actionFailed')} />}
      <View style={styles.buttons}>
        <SheetButtons
          isDestructive
          confirmLabel={t(
            changes.length > 0 ? 'vaults.disconnect.discard' : 'vaults.disconnect.action',
          )}
          isDisabled={!pendingChanges.isSuccess || upload.isPending || fileExport.isPending}
          isBusy={disconnection.isPending}
          onConfirm={disconnection.mutate}
          onCancel={onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.sm } });
