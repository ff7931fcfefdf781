import type { ReactNode } from 'react';
import type { Fields } from '../../services/storedForm';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';
import type { Option, SelectProps } from './OptionPicker';
import { Select } from './Select';

type Props<F extends Fields> = FieldProps<F> & { options: Option[]; chips?: boolean };

export function optionsOf<Value extends string>(
  values: readonly Value[],
  label: (value: Value) => string,
): Option[] {
  return values.map((value) => ({ value, label: label(value) }));
}

/** Every option is a single tap away. */
function Chips({ label, options, value, readOnly, onChange }: SelectProps): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={readOnly && option.value !== value}
          onPress={() => readOnly || onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** One choice, made in the system's picker or among chips. */
export function SelectField<F extends Fields>({ form, name, hint, chips, ...choice }: Props<F>): ReactNode {
  const { value, error, onChange } = useField(form, name);
  const Control = chips ? Chips : Select;
  return (
    <FieldFrame label={choice.label} hint={hint} error={error}>
      <Control {...choice} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
