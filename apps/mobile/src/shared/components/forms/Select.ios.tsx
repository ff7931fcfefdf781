import { useState, type ReactNode } from 'react';
import { colors } from '../../theme';
import { Sheet } from '../Sheet';
import { OptionPicker, type SelectProps } from './OptionPicker';
import { PickerButton } from './PickerButton';

/** iOS draws the picker as a wheel. Left in the form, a thumb that meant to scroll would turn it. */
export function Select(props: SelectProps): ReactNode {
  const { label, options, value, readOnly } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <PickerButton
        label={label}
        shown={shown}
        icon="chevron-down"
        readOnly={readOnly}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionPicker {...props} itemStyle={{ color: colors.text }} />
        </Sheet>
      )}
    </>
  );
}
