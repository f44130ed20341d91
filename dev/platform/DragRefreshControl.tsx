import { useRef, type MouseEvent, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const MIN_PULL_DISTANCE = 90;

type DragEvent = MouseEvent | TouchEvent;

function getPointerY(event: DragEvent): number {
  return 'changedTouches' in event ? (event.changedTouches[0]?.clientY ?? 0) : event.clientY;
}

/** react-native-web's own RefreshControl ignores the gesture. `children` is the scroll view. */
export function DragRefreshControl({
  children,
  refreshing,
  tintColor,
  onRefresh,
}: RefreshControlProps) {
  const startYRef = useRef(Infinity);

  function startDrag(event: DragEvent) {
    const isAtTop = event.currentTarget.lastElementChild?.scrollTop === 0;
    // React also delivers the events of a sheet that the list renders through a portal.
    const isInsideList = event.currentTarget.contains(event.target as Node);
    startYRef.current = isAtTop && isInsideList ? getPointerY(event) : Infinity;
  }

  function endDrag(event: DragEvent) {
    if (getPointerY(event) - startYRef.current >= MIN_PULL_DISTANCE) void onRefresh?.();
    startYRef.current = Infinity;
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
      onMouseDownCapture={startDrag}
      onMouseUpCapture={endDrag}
      onTouchStartCapture={startDrag}
      onTouchEndCapture={endDrag}
    >
      {refreshing && <ActivityIndicator color={tintColor} style={{ padding: 12 }} />}
      {children}
    </div>
  );
}
