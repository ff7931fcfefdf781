import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { Fields, Values } from '../../services/storedForm';
import { colors, faces } from '../../theme';
import { FieldFrame, fieldStyles, useField, type FieldProps } from './FieldFrame';

/** Keyboards for kinds of text. None sets maxLength, which would cut a paste without a word. */
const KINDS = {
  line: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  paragraphs: { multiline: true, scrollEnabled: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  emails: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, multiline: true },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

type Props<F extends Fields, Name extends keyof F & string> = FieldProps<F> &
  Omit<TextInputProps, 'readOnly'> & {
    name: Name;
    kind?: keyof typeof KINDS;
    /** On leaving the field, shows the value as it was understood. */
    show?(value: Values<F>[Name]): string;
  };

export function TextField<F extends Fields, Name extends keyof F & string>(props: Props<F, Name>): ReactNode {
  const { form, name, label, hint, kind = 'line', show, readOnly, ...rest } = props;
  const { ref, value, error, onChange, onBlur } = useField(form, name);
  const [focused, setFocused] = useState(false);

  function leave(): void {
    const parsed = form.fields[name]?.(value);
    if (show && parsed?.ok) form.state.setValue(name as string, show(parsed.value as Values<F>[Name]));
    setFocused(false);
    // An empty field is not called missing until Save, so that buttons do not move under a finger.
    if (value !== '') onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        {...KINDS[kind]}
        {...rest}
        ref={ref}
        aria-label={label}
        readOnly={readOnly}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={[
          faces.input,
          fieldStyles.box,
          kind === 'paragraphs' && styles.paragraphs,
          focused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
          readOnly && fieldStyles.readOnly,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ paragraphs: { minHeight: 92, textAlignVertical: 'top' } });
