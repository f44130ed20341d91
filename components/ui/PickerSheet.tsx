import { View } from 'react-native';

import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet, type SheetControlProps } from './Sheet';

export interface PickerOption<Value> extends MenuItem {
  value: Value;
}

interface PickerSheetProps<Value> extends SheetControlProps {
  title: string;
  subtitle?: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function PickerSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  ...sheetProps
}: PickerSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, ...item }) => (
          <MenuRow
            key={value}
            {...item}
            isChecked={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onChange(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
