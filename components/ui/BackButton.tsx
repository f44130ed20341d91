import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { IconButton } from './IconButton';

/** Pops the current screen unless `onPress` is given. */
export function BackButton({ onPress }: { onPress?(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={28}
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
