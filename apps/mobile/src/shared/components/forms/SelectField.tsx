import type { ReactNode } from 'react';
import type { Fields } from '../../services/storedForm';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';
import type { Option } from './OptionPicker';
import { Select } from './Select';

type Props<F extends Fields> = FieldProps<F> & { options: Option[] };

export function optionsOf<Value extends string>(
  values: readonly Value[],
  label: (value: Value) => string,
): Option[] {
  return values.map((value) => ({ value, label: label(value) }));
}

/** One choice, made in the system's picker. */
export function SelectField<F extends Fields>({
  form,
  name,
  label,
  hint,
  options,
  readOnly,
}: Props<F>): ReactNode {
  const { value, error, onChange } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Select label={label} options={options} value={value} readOnly={readOnly} onChange={onChange} />
    </FieldFrame>
  );
}

/** One choice, with every option a single tap away. */
export function ChipsField<F extends Fields>({
  form,
  name,
  label,
  hint,
  options,
  readOnly,
}: Props<F>): ReactNode {
  const { value, error, onChange } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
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
    </FieldFrame>
  );
}
