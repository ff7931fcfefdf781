import type { CSSProperties, ReactNode } from 'react';
import { colors, fonts, radius, target } from '../../theme';
import type { MomentProps } from './moment';

const STYLE: CSSProperties = {
  height: target.least,
  padding: '0 14px',
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radius.field,
  outlineColor: colors.blue,
  font: `16px ${fonts.regular}`,
  color: colors.text,
};

export function MomentInput({ mode, label, value, onChange }: MomentProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  );
}
