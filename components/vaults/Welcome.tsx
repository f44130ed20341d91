import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/ui/AppMark';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { Footnote } from './Footnote';

/** The vault list's empty state, which is also the first screen of a fresh install. */
export function Welcome({ onAddVault }: { onAddVault(): void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasColumns = useIsWideWindow() && !isLargeText;
  const columnStyle = hasColumns && styles.column;

  return (
    <>
      <View style={styles.brand}>
        <AppMark size={32} />
        <Text variant="section">{t('common.appName')}</Text>
      </View>
      <View style={styles.spacer} />
      <View style={[styles.body, hasColumns && styles.columns]}>
        <View style={[styles.introduction, columnStyle]}>
          <Text variant="largeTitle" role="heading">
            {t('vaults.welcome.headline')}
            {'\n'}
            <Text variant="largeTitle" color="accent">
              {t('vaults.welcome.headlineAccent')}
            </Text>
          </Text>
          <Text color="textSecondary">{t('vaults.welcome.message')}</Text>
        </View>
        <EmptyState
          icon={FolderOpen}
          title={t('vaults.welcome.emptyTitle')}
          message={t('vaults.welcome.emptyMessage')}
          action={{ label: t('vaults.add.title'), icon: Plus, onPress: onAddVault }}
          style={columnStyle}
        />
      </View>
      <View style={hasColumns ? styles.spacer : styles.tallSpacer} />
      <Footnote icon={ShieldCheck} text={t('settings.about.privacySummary')} />
    </>
  );
}

const styles = StyleSheet.create({
  brand: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  body: { gap: spacing.xxl },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  introduction: { gap: spacing.sm },
  spacer: { flexGrow: 1 },
  tallSpacer: { flexGrow: 3 },
});
