import { StyleSheet, type AccessibilityProps, type ViewProps } from 'react-native';

import type { Action } from './action';
import { CardRow, type RowPosition } from './CardRow';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { RowPressable } from './RowPressable';
import { closeOpenSwipeRow, SwipeRow } from './SwipeRow';

export interface ListRowProps
  extends
    RowPosition,
    ListRowContentProps,
    Pick<
      AccessibilityProps,
      'role' | 'aria-label' | 'aria-checked' | 'aria-busy' | 'accessibilityHint'
    > {
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Revealed by a swipe, and offered as VoiceOver actions. An empty array disables the swipe. */
  swipeActions?: readonly Action[];
  /** Required with `swipeActions` in a list that recycles rows. */
  itemKey?: string | number;
  onPress?(): void;
  onLongPress?(): void;
  /** Offers `onLongPress` as a VoiceOver action with this name. */
  longPressLabel?: string;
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
        <ListRowContent {...props} />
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
  row: { minHeight: 62, justifyContent: 'center' },
  largeRow: { paddingHorizontal: 14, paddingVertical: 14 },
  disabled: { opacity: 0.5 },
});
