import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import type { Form } from '../../hooks/useFields';
import type { Fields, Typed } from '../../services/storedForm';
import { colors, radius, target } from '../../theme';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export interface FieldProps<F extends Fields> {
  form: Form<F>;
  name: keyof F & string;
  label: string;
  hint?: string;
  readOnly?: boolean;
}

interface Field extends Pick<ControllerRenderProps, 'ref' | 'onBlur'> {
  value: string;
  error: string | undefined;
  onChange(typed: string): void;
}

/** One field of a form. Only the component that calls this renders again on a keystroke. */
export function useField<F extends Fields>(form: Form<F>, name: keyof F & string): Field {
  const { field, fieldState } = useController({ control: form.state.control, name: name as string });
  return {
    ref: field.ref,
    onBlur: field.onBlur,
    value: field.value ?? '',
    error: fieldState.error?.message,
    onChange: (typed) => form.type({ [name]: typed } as Partial<Typed<F>>),
  };
}

interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FrameProps): ReactNode {
  return (
    <Column style={fieldStyles.frame}>
      <AppText face="chip" quiet>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText face="chip" role="alert" aria-live="polite" color={colors.red}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText face="caption" quiet>
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: target.least,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    outlineColor: colors.blue,
    color: colors.text,
  },
  focused: { borderColor: colors.blue, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
  readOnly: { backgroundColor: colors.page, borderColor: colors.divider },
});
