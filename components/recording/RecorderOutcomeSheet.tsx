import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { showFailureToast, showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const PROBLEM_ICONS = {
  permissionDenied: MicOff,
  startFailed: MicOff,
  storageFull: HardDrive,
  stoppedForStorage: HardDrive,
  interrupted: PhoneIncoming,
  saveFailed: CircleAlert,
};

/** A problem gets a sheet instead of a toast, because it may occur while the device is locked. */
export function RecorderOutcomeSheet() {
  const { t } = useTranslation();
  const { platform, recorder } = useAppServices();
  const isLargeText = useIsLargeText();
  const outcome = useStore(recorder.store, (state) => state.outcome);
  const isToastOutcome = outcome === 'saved' || outcome === 'empty';
  const problem = isToastOutcome ? null : outcome;
  const closeSheet = () => recorder.clearOutcome();

  useEffect(() => {
    if (!isToastOutcome) return;
    showToast({ message: t(`recording.${outcome}`) });
    recorder.clearOutcome();
  }, [isToastOutcome, outcome, recorder, t]);

  function openSettings() {
    closeSheet();
    platform.systemUi.openAppSettings().catch(showFailureToast);
  }

  return (
    <Sheet
      isVisible={problem !== null}
      onClose={closeSheet}
      title={problem ? t(`recording.outcomes.${problem}.title`) : ''}
      footer={
        problem === 'permissionDenied' ? (
          <SheetButtons
            cancelLabel={t('recording.notNow')}
            confirmLabel={t('recording.openSettings')}
            onCancel={closeSheet}
            onConfirm={openSettings}
          />
        ) : (
          <Button label={t('common.done')} onPress={closeSheet} />
        )
      }
    >
      {problem && (
        <View style={styles.explanation}>
          {!isLargeText && <IconTile icon={PROBLEM_ICONS[problem]} tone="warning" isLarge />}
          <Text variant="bodySmall" color="textSecondary" style={styles.message}>
            {t(`recording.outcomes.${problem}.message`)}
          </Text>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.cardGap },
  message: { flex: 1 },
});
