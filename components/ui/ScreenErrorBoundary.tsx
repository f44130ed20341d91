import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './ErrorScreen';

interface ScreenErrorBoundaryProps {
  children: ReactNode;
  /** Offers a way out of a screen that fails again on every retry. */
  onBack?(): void;
}

/** Note sessions and the recorder live outside React, so a render error loses no edit. */
export function ScreenErrorBoundary({ children, onBack }: ScreenErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          onRetry={resetErrorBoundary}
          onBack={onBack}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
