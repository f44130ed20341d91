import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/spacing';
import { useIsSearchIncomplete } from '@/hooks/search/useSearchResults';

export function IncompleteIndexNotice() {
  const { t } = useTranslation();
  const isIncomplete = useIsSearchIncomplete();
  return (
    isIncomplete && (
      <Notice
        tone="warning"
        icon={Hourglass}
        message={t('search.incomplete')}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });
