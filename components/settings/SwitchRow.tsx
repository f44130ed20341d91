import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends SettingsRowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch for VoiceOver, and toggles on a tap. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (rowProps.isLocked)
    return <SettingsRow {...rowProps} subtitle={t(value ? 'settings.on' : 'settings.off')} />;

  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.controlOutline, true: colors.accentFill }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
