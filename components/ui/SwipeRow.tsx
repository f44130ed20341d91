import {
  createContext,
  memo,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { iconSizes, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';

import type { Action } from './action';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const MAX_ACTION_WIDTH = 88;
const MAX_TOTAL_WIDTH = 256;
const OPEN_THRESHOLD = 32;

/** At most one row in the app is open. */
const openRow: { current: SwipeableMethods | null } = { current: null };

function registerOpenRow(row: SwipeableMethods | null): void {
  if (openRow.current !== row) openRow.current?.close();
  openRow.current = row;
}

export function closeOpenSwipeRow(): void {
  registerOpenRow(null);
}

type SwipeSlots = Record<'row' | 'buttons', ReactNode>;

const SwipeSlotsContext = createContext<SwipeSlots>({ row: null, buttons: null });

function SwipeSlot({ name }: { name: keyof SwipeSlots }) {
  return use(SwipeSlotsContext)[name];
}

interface SwipeGestureProps {
  swipeableRef: RefObject<SwipeableMethods | null>;
  isEnabled: boolean;
  onRevealChange(isRevealed: boolean): void;
}

/**
 * The gesture detectors and animated views are about half of a row's components. Their content
 * comes from a context, so that they do not render again when a list recycles the row.
 */
const SwipeGesture = memo(function SwipeGesture({
  swipeableRef,
  isEnabled,
  onRevealChange,
}: SwipeGestureProps) {
  const styles = useStyles();

  function revealActions() {
    registerOpenRow(swipeableRef.current);
    onRevealChange(true);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={OPEN_THRESHOLD}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableWillOpen={revealActions}
      onSwipeableClose={() => onRevealChange(false)}
      renderRightActions={() => <SwipeSlot name="buttons" />}
    >
      <SwipeSlot name="row" />
    </ReanimatedSwipeable>
  );
});

interface SwipeRowProps {
  actions: readonly Action[];
  /** The identity of the row's item. The row closes when a list recycles it for another. */
  itemKey?: string | number;
  /** The row ignores presses while `isRevealed`, so that the end of a swipe does not open it. */
  renderRow(isRevealed: boolean): ReactNode;
}

export function SwipeRow({ actions, itemKey, renderRow }: SwipeRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons mount on the first drag, so that scrolling renders none of them.
  const [isRevealed, setIsRevealed] = useState(false);
  const isEnabled = actions.length > 0;
  const totalWidth = Math.min(actions.length * MAX_ACTION_WIDTH, MAX_TOTAL_WIDTH);

  useLayoutEffect(() => {
    if (!isRevealed) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      setIsRevealed(false);
    };
  }, [isRevealed, isEnabled, itemKey]);

  function renderAction({ label, icon, isDestructive, onPress }: Action) {
    const color = isDestructive ? 'onAccent' : 'text';
    return (
      <Pressable
        key={label}
        aria-label={label}
        pressedScale={1}
        style={[styles.action, isDestructive && styles.destructiveAction]}
        onPress={() => {
          // The buttons stay on screen while the row closes, where a double tap reaches them.
          if (!openRow.current) return;
          closeOpenSwipeRow();
          onPress();
        }}
      >
        {icon && <Icon icon={icon} size={iconSizes.md} color={color} />}
        <Text
          variant="tabLabel"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Pressable>
    );
  }

  const buttons = (
    <View style={[styles.actions, { width: totalWidth }]}>
      {isRevealed && actions.map(renderAction)}
    </View>
  );

  return (
    <SwipeSlotsContext value={{ row: renderRow(isRevealed), buttons }}>
      <SwipeGesture
        swipeableRef={swipeableRef}
        isEnabled={isEnabled}
        onRevealChange={setIsRevealed}
      />
    </SwipeSlotsContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.mutedFill,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  destructiveAction: { backgroundColor: colors.error },
  label: { textAlign: 'center' },
}));
