import { useState } from 'react';

import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface PickerRowProps<Value> extends SettingsRowProps {
  sheetSubtitle?: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function PickerRow<Value extends string>({
  sheetSubtitle,
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SettingsRow
        {...rowProps}
        hasChevron
        subtitle={selectedOption?.label ?? rowProps.subtitle ?? value}
        onPress={() => setIsSheetVisible(true)}
      />
      <PickerSheet
        isVisible={isSheetVisible}
        title={rowProps.title}
        subtitle={sheetSubtitle}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
