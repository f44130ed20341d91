import Bookmark from 'lucide-react-native/icons/bookmark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { iconSizes, layout, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { Footnote } from './Footnote';

/** The vault list's empty state, which is also the first screen of a fresh install. */
export function Welcome({ onAddVault }: { onAddVault(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Icon icon={Bookmark} size={iconSizes.md} color="onAccent" />
        </View>
        <Text variant="section">{t('common.appName')}</Text>
      </View>
      <View style={styles.topSpacer} />
      <View style={styles.introduction}>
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
      />
      <View style={styles.bottomSpacer} />
      <Footnote icon={ShieldCheck} text={t('settings.about.privacySummary')} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  brand: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  logo: {
    width: 32,
    height: 32,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  introduction: { gap: spacing.sm, marginBottom: spacing.lg },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 3 },
}));
