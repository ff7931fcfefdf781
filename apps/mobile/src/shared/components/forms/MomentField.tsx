import type { ReactNode } from 'react';
import type { Fields } from '../../services/storedForm';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';
import type { MomentProps } from './moment';
import { MomentInput } from './MomentInput';

/** A date or a time of day. They are separate fields because Android has no picker for both. */
export function MomentField<F extends Fields>({
  form,
  name,
  label,
  mode,
}: FieldProps<F> & Pick<MomentProps, 'mode'>): ReactNode {
  const { value, error, onChange } = useField(form, name);
  return (
    <FieldFrame label={label} error={error}>
      <MomentInput mode={mode} label={label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
