import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { Action } from './action';
import { CardRow, type RowPosition } from './CardRow';
import { Icon } from './Icon';
import { IconTile, type TileTone } from './IconTile';
import { RowPressable } from './RowPressable';
import { closeOpenSwipeRow, SwipeRow } from './SwipeRow';
import { Text } from './Text';

export interface ListRowProps
  extends
    RowPosition,
    Pick<
      AccessibilityProps,
      'role' | 'aria-label' | 'aria-checked' | 'aria-busy' | 'accessibilityHint'
    > {
  /** A string, or inline text such as `HighlightedText`. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** 0 shows every line. */
  subtitleLineCount?: number;
  icon?: LucideIcon;
  iconTone?: TileTone;
  leading?: ReactNode;
  /** A date or a value, at the right. */
  detail?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  isLarge?: boolean;
  /** Revealed by a swipe, and offered as VoiceOver actions. An empty array disables the swipe. */
  swipeActions?: readonly Action[];
  /** Required with `swipeActions` in a list that recycles rows. */
  itemKey?: string | number;
  onPress?(): void;
  onLongPress?(): void;
  /** Offers `onLongPress` as a VoiceOver action with this name. */
  longPressLabel?: string;
}

function RowContent({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textTertiary',
  subtitleLineCount,
  icon,
  iconTone = 'muted',
  leading,
  detail,
  trailing,
  hasChevron,
  isLarge,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 3 : 1;
  const detailText = detail ? (
    <Text
      variant="caption"
      color="textTertiary"
      numberOfLines={lineCount}
      style={!isLargeText && styles.detail}
    >
      {detail}
    </Text>
  ) : null;

  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={iconTone} isLarge={isLarge} />}
      <View style={styles.textColumn}>
        <Text
          variant={isLarge ? 'cardTitle' : 'rowTitle'}
          color={titleColor}
          numberOfLines={lineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={subtitleColor}
            numberOfLines={subtitleLineCount ?? lineCount}
          >
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && detailText}
      </View>
      {!isLargeText && detailText}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={iconSizes.md} color="textTertiary" />}
    </>
  );
}

function getAccessibilityActionProps({
  swipeActions = [],
  onLongPress,
  longPressLabel,
}: ListRowProps): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const actions =
    onLongPress && longPressLabel
      ? [...swipeActions, { label: longPressLabel, onPress: onLongPress }]
      : swipeActions;
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

export function ListRow(props: ListRowProps) {
  const { swipeActions, isDisabled, onPress, onLongPress } = props;

  function renderRow(isSwiped: boolean) {
    return (
      <RowPressable
        // A row without its own action must not hide a trailing control from VoiceOver.
        accessible={Boolean(onPress ?? swipeActions ?? props.accessibilityHint) || !props.trailing}
        role={props.role ?? (onPress && 'button')}
        aria-label={props['aria-label']}
        aria-checked={props['aria-checked']}
        aria-busy={props['aria-busy']}
        accessibilityHint={props.accessibilityHint}
        {...getAccessibilityActionProps(props)}
        isSelected={props.isSelected}
        disabled={isDisabled}
        onPressIn={isSwiped ? undefined : closeOpenSwipeRow}
        onPress={isSwiped ? undefined : onPress}
        onLongPress={isSwiped ? undefined : onLongPress}
        style={[styles.row, props.isLarge && styles.largeRow, isDisabled && styles.disabled]}
      >
        <RowContent {...props} />
      </RowPressable>
    );
  }

  return (
    <CardRow isFirst={props.isFirst} isLast={props.isLast}>
      {swipeActions ? (
        <SwipeRow actions={swipeActions} itemKey={props.itemKey} renderRow={renderRow} />
      ) : (
        renderRow(false)
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeRow: { paddingHorizontal: 14, paddingVertical: 14, gap: 14 },
  disabled: { opacity: 0.5 },
  textColumn: { flex: 1 },
  detail: { maxWidth: '40%' },
});
