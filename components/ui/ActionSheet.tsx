import { useRef } from 'react';
import { View } from 'react-native';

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
  const chosenActionRef = useRef<SheetAction>(null);

  function chooseAction(action: SheetAction) {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenAction}>
      <View>
        {actions.map((action) => (
          <MenuRow key={action.label} {...action} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}
