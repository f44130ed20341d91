import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface InformationRowProps extends SettingsRowProps {
  subtitle: string;
  children: ReactNode;
}

/** A row that opens `children` in a read-only sheet. */
export function InformationRow({ children, ...rowProps }: InformationRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <SettingsRow {...rowProps} hasChevron onPress={() => setIsSheetVisible(true)} />
      <Sheet
        isVisible={isSheetVisible}
        title={rowProps.title}
        subtitle={rowProps.subtitle}
        footer={<Button variant="muted" label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {children}
      </Sheet>
    </>
  );
}
