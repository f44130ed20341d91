import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';

import { Notice } from './Notice';
import { Sheet, type SheetControlProps } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  children?: ReactNode;
  /** The sheet is busy until a returned promise settles. It closes on success and shows a failure. */
  onConfirm(): unknown;
}

export function ConfirmSheet({
  isVisible,
  onClose,
  title,
  message,
  children,
  onConfirm,
  ...buttonProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmation = useExclusiveMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onDismissed={confirmation.reset}
      footer={
        <SheetButtons
          {...buttonProps}
          isBusy={confirmation.isPending}
          onConfirm={confirmation.mutate}
          onCancel={onClose}
        />
      }
    >
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      {children}
      {confirmation.isError && <Notice tone="error" message={t('common.actionFailed')} />}
    </Sheet>
  );
}
