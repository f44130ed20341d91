import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ConflictResolution } from '@/services/conflicts/conflicts';

const KEEP_RESOLUTIONS = ['mine', 'theirs', 'both'] as const;

interface ConflictChoicesProps {
  canMerge: boolean;
  explanation: string;
  isBusy: boolean;
  onChoose(resolution: ConflictResolution): void;
}

/** At accessibility text sizes, four buttons would leave no room for the comparison. */
function ChoiceSheet({ canMerge, explanation, isBusy, onChoose }: ConflictChoicesProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const resolutions = canMerge ? (['merge', ...KEEP_RESOLUTIONS] as const) : KEEP_RESOLUTIONS;
  return (
    <>
      <Button
        label={t('note.conflict.resolve')}
        isBusy={isBusy}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={t('note.conflict.resolve')}
        subtitle={explanation}
        actions={resolutions.map((resolution) => ({
          label: t(`note.conflict.choices.${resolution}`),
          onPress: () => onChoose(resolution),
        }))}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

function ChoiceButtons({ canMerge, isBusy, onChoose }: ConflictChoicesProps) {
  const { t } = useTranslation();

  function getButtonProps(resolution: ConflictResolution) {
    return {
      label: t(`note.conflict.choices.${resolution}`),
      isDisabled: isBusy,
      onPress: () => onChoose(resolution),
    };
  }

  return (
    <View style={styles.choices}>
      {canMerge && <Button icon={GitMerge} {...getButtonProps('merge')} />}
      <View style={styles.row}>
        {KEEP_RESOLUTIONS.map((resolution) => (
          <Button
            key={resolution}
            isCompact
            variant="tinted"
            style={styles.button}
            {...getButtonProps(resolution)}
          />
        ))}
      </View>
    </View>
  );
}

export function ConflictChoices(props: ConflictChoicesProps) {
  return useIsLargeText() ? <ChoiceSheet {...props} /> : <ChoiceButtons {...props} />;
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: 48, paddingHorizontal: spacing.xs },
});
