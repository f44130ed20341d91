import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';

import { Sheet, type SheetControlProps } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { TextField } from './TextField';

interface PromptFormProps {
  label: string;
  confirmLabel: string;
  initialValue?: string;
  placeholder?: string;
  getHint?(value: string): string;
  /** Returns the message for an invalid `value`, or null. Runs on each change and before submitting. */
  validate?(value: string): string | null | Promise<string | null>;
  /** The sheet is busy until a returned promise settles. A rejection keeps the typed text. */
  onSubmit(value: string): unknown;
  /** Maps a rejection of `onSubmit` to its inline message. */
  getErrorMessage?(error: Error): string;
  onClose(): void;
}

function PromptForm({
  label,
  confirmLabel,
  initialValue = '',
  placeholder,
  getHint,
  validate,
  onSubmit,
  getErrorMessage,
  onClose,
}: PromptFormProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const validation = useMutation({ mutationFn: async (text: string) => validate?.(text) ?? null });
  const submission = useExclusiveMutation({
    mutationFn: async () => {
      const validationMessage = await validation.mutateAsync(value);
      setErrorMessage(validationMessage);
      if (validationMessage !== null) return;
      await onSubmit(value);
      onClose();
    },
    onError: (error) => setErrorMessage(getErrorMessage?.(error) ?? t('common.actionFailed')),
  });

  function changeValue(text: string) {
    setValue(text);
    // A callback passed to mutate runs only for the latest call, so stale results are dropped.
    validation.mutate(text, { onSuccess: (message) => setErrorMessage(message) });
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        label={label}
        placeholder={placeholder}
        hint={getHint?.(value)}
        value={value}
        error={errorMessage}
        onChangeText={changeValue}
        onSubmitEditing={() => submission.mutate()}
      />
      <SheetButtons
        confirmLabel={confirmLabel}
        isBusy={submission.isPending}
        onConfirm={submission.mutate}
        onCancel={onClose}
      />
    </View>
  );
}

interface PromptSheetProps extends SheetControlProps, PromptFormProps {
  title: string;
  subtitle?: string;
  onDismissed?(): void;
}

/** A sheet with one input, which starts from `initialValue` each time it opens. */
export function PromptSheet({
  isVisible,
  title,
  subtitle,
  onDismissed,
  ...formProps
}: PromptSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle={subtitle}
      onClose={formProps.onClose}
      onDismissed={onDismissed}
    >
      <PromptForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.screenMargin } });
