import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { MODES, type MomentProps } from './moment';
import { PickerButton } from './PickerButton';

export function MomentInput({ mode, label, value, onChange }: MomentProps): ReactNode {
  const { icon, toDate, fromDate, show } = MODES[mode];
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(value),
      onValueChange: (_event, picked) => onChange(fromDate(picked)),
    });
  return <PickerButton label={label} shown={show(value)} icon={icon} onPress={open} />;
}
