import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
  onBack?(): void;
}

export function ErrorScreen({ onBack, ...errorProps }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen hasGradient>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState {...errorProps} />
        {onBack && <Button variant="plain" label={t('common.back')} onPress={onBack} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.screenMargin,
  },
});
