import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowPressable } from './RowPressable';
import { Text } from './Text';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuRowProps extends MenuItem {
  /** When defined, the row is a radio button. */
  isChecked?: boolean;
  onPress(): void;
}

/** An action or an option in a sheet. */
export function MenuRow({
  label,
  description,
  icon,
  isDestructive,
  isDisabled,
  isChecked,
  onPress,
}: MenuRowProps) {
  const isLargeText = useIsLargeText();
  const tone = isDestructive ? 'error' : 'accent';
  const isEmphasized = isDestructive || isChecked;
  return (
    <RowPressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      isSelected={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={isEmphasized ? tone : 'muted'} />}
      <View style={styles.labels}>
        <Text variant="menuItem" color={isEmphasized ? tone : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        ) : null}
      </View>
      {isChecked && <Icon icon={Check} color="accent" />}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.5 },
  labels: { flex: 1 },
});
