import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, faces, target } from '../../theme';
import { fieldStyles } from './FieldFrame';
import { OptionPicker, type SelectProps } from './OptionPicker';

/** Android and browsers draw the picker as a drop-down. */
export function Select(props: SelectProps): ReactNode {
  return (
    <View style={[fieldStyles.box, styles.frame, props.readOnly && fieldStyles.readOnly]}>
      <OptionPicker
        {...props}
        prompt={props.label}
        dropdownIconColor={colors.text}
        style={[faces.input, styles.picker]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 0, paddingHorizontal: 10 },
  picker: { minHeight: target.least, borderWidth: 0, color: colors.text, backgroundColor: colors.clear },
});
