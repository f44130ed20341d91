import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button } from './Button';

interface SheetButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The equal-width cancel and confirm buttons of a sheet's footer. */
export function SheetButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isDisabled,
  onConfirm,
  onCancel,
}: SheetButtonsProps) {
  const { t } = useTranslation();
  const isHorizontal = !useIsLargeText();
  const buttonStyle = isHorizontal && styles.equalWidth;
  return (
    <View style={[styles.buttons, isHorizontal && styles.horizontal]}>
      <Button
        variant="muted"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        style={buttonStyle}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={onConfirm}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
