import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import Folder from 'lucide-react-native/icons/folder';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/spacing';
import { durationsMs } from '@/constants/theme';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import type { TabParams } from '@/hooks/navigation/useAppNavigation';
import { useIsSoftwareKeyboardVisible } from '@/hooks/useIsSoftwareKeyboardVisible';
import { createThemedStyles } from '@/hooks/useTheme';
import { useTabBarStore } from '@/store/useTabBarStore';

const TAB_ICONS = { Files: Folder, Search, Recent: Clock, Settings };

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHidden = useTabBarStore((tabBar) => tabBar.isHidden);
  const isUnderKeyboard = useIsSoftwareKeyboardVisible();

  const selectedIndex = state.index;
  const tabWidthPercent = 100 / state.routes.length;
  const indicatorIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: durationsMs.tabIndicator }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${indicatorIndex.get() * tabWidthPercent}%` as const,
  }));

  function selectTab({ key, name }: { key: string; name: string }, isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
  }

  if (isHidden || isUnderKeyboard) return null;
  return (
    <FloatingBar>
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[styles.indicator, { width: `${tabWidthPercent}%` }, indicatorStyle]}
        />
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabParams;
          const label = t(`common.tabs.${tabName}`);
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'onAccent' : 'textSecondary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              // iOS has no trait for the tab role, so VoiceOver would not announce it.
              accessibilityHint={t('common.tabHint', {
                position: index + 1,
                total: state.routes.length,
              })}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              pressedScale={0.92}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon icon={TAB_ICONS[tabName]} color={color} />
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FloatingBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flex: 1, flexDirection: 'row', height: 46 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
}));
