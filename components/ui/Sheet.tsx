import { createContext, memo, use, useEffect, useId, type ReactNode } from 'react';

import { presentActiveToast } from '@/hooks/toast';
import { dequeueSheet, enqueueSheet, useSheetQueueStore } from '@/store/useSheetQueueStore';

import { SheetBody, SheetHeader, type SheetBodyProps, type SheetHeaderProps } from './SheetContent';
import { SheetModal } from './SheetModal';

const ParentSheetContext = createContext<string | null>(null);

/** Keeps the last content on screen while the sheet closes and its owner has cleared its state. */
const RetainedContent = memo(
  function RetainedContent({ children }: { children: ReactNode; isFrozen: boolean }) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

export interface SheetControlProps {
  isVisible: boolean;
  /** Asks the owner to set `isVisible` to false. */
  onClose(): void;
}

interface SheetProps extends SheetControlProps, SheetHeaderProps, SheetBodyProps {
  /** Takes all the available height, as a virtualized list needs. */
  isFullHeight?: boolean;
  /** Runs once the sheet has left the screen. System pickers can be presented only from then on. */
  onDismissed?(): void;
}

/** A bottom sheet. To stack one sheet on another, render it among the other's children. */
export function Sheet({
  isVisible,
  onClose,
  onDismissed,
  isFullHeight = false,
  title,
  subtitle,
  headerAction,
  ...bodyProps
}: SheetProps) {
  const sheetId = useId();
  const parentId = use(ParentSheetContext);
  const isPresented = useSheetQueueStore(
    ({ sheets }) => sheets.find((sheet) => sheet.parentId === parentId)?.sheetId === sheetId,
  );

  useEffect(() => {
    // A presented sheet leaves the queue in handleDismissed, after its exit animation.
    if (isPresented) return;
    if (isVisible) enqueueSheet({ sheetId, parentId });
    else dequeueSheet(sheetId);
  }, [isVisible, isPresented, sheetId, parentId]);

  useEffect(() => () => dequeueSheet(sheetId), [sheetId]);

  // The modal's own ToastHost unmounts with it, so its toast moves to the host below.
  useEffect(() => (isPresented ? presentActiveToast : undefined), [isPresented]);

  function handleDismissed() {
    dequeueSheet(sheetId);
    onDismissed?.();
  }

  if (!isPresented) return null;
  return (
    <ParentSheetContext value={sheetId}>
      <SheetModal
        label={title}
        isVisible={isVisible}
        isFullHeight={isFullHeight}
        onClose={onClose}
        onDismissed={handleDismissed}
        header={
          <RetainedContent isFrozen={!isVisible}>
            <SheetHeader title={title} subtitle={subtitle} headerAction={headerAction} />
          </RetainedContent>
        }
      >
        <RetainedContent isFrozen={!isVisible}>
          <SheetBody {...bodyProps} />
        </RetainedContent>
      </SheetModal>
    </ParentSheetContext>
  );
}
