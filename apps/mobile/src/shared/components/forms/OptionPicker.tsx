import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactNode } from 'react';

export interface Option {
  value: string;
  label: string;
}

export interface SelectProps {
  label: string;
  options: Option[];
  value: string;
  readOnly?: boolean;
  onChange(value: string): void;
}

export function OptionPicker({
  label,
  options,
  value,
  readOnly,
  onChange,
  ...rest
}: SelectProps & PickerProps<string>): ReactNode {
  return (
    <Picker
      {...rest}
      accessibilityLabel={label}
      enabled={!readOnly}
      selectedValue={value}
      onValueChange={(picked) => picked !== value && onChange(picked)}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
