import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.toggle }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends SettingsRowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is one switch, for touch and for VoiceOver. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { t } = useTranslation();
  const { haptics } = useAppServices().platform;

  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }

  if (rowProps.isLocked)
    return <SettingsRow {...rowProps} subtitle={t(value ? 'settings.on' : 'settings.off')} />;
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={toggleValue}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.floatingBorder },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0px 1px 3px ${colors.shadow}`,
  },
}));
