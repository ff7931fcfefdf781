import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, target } from '../../theme';
import { fieldStyles } from './FieldFrame';
import type { MomentProps } from './moment';

const INPUT = {
  height: target.least,
  width: '100%',
  padding: 0,
  border: 0,
  font: `16px ${fonts.regular}`,
  color: colors.text,
};

export function MomentInput({ mode, label, value, onChange }: MomentProps): ReactNode {
  return (
    <View style={[fieldStyles.box, styles.frame]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={INPUT}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingVertical: 0, paddingHorizontal: 10 } });
