import { View } from 'react-native';

import { useDeferredCall } from '@/hooks/useDeferredCall';

import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet, type SheetControlProps } from './Sheet';

export interface SheetAction extends MenuItem {
  /** Runs after the sheet has been dismissed, so it may present a system picker. */
  onPress(): void;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

/** Must stay mounted while it closes, or the chosen action never runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { deferCall, runDeferredCall } = useDeferredCall((action: SheetAction) => action.onPress());

  function chooseAction(action: SheetAction) {
    deferCall(action);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runDeferredCall}>
      <View>
        {actions.map((action) => (
          <MenuRow key={action.label} {...action} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}
