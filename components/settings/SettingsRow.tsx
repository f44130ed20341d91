import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { iconSizes } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

export interface SettingsRowProps extends ListRowProps {
  title: string;
  isBusy?: boolean;
  /** The vault's `.obsidian` directory defines the value, so the row is read-only. */
  isLocked?: boolean;
}

export function SettingsRow({ isBusy, isLocked, ...rowProps }: SettingsRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const baseProps: ListRowProps = { iconTone: 'accent', subtitleLineCount: 0, ...rowProps };

  if (isLocked) {
    return (
      <ListRow
        {...baseProps}
        iconTone="muted"
        accessibilityHint={t('settings.notes.obsidianHint')}
        trailing={<Icon icon={Lock} size={iconSizes.sm} color="textTertiary" />}
        hasChevron={false}
        onPress={undefined}
      />
    );
  }
  if (isBusy) {
    return (
      <ListRow
        {...baseProps}
        aria-busy
        trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
        onPress={undefined}
      />
    );
  }
  return <ListRow {...baseProps} />;
}
