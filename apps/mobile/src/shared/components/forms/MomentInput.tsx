import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Sheet } from '../Sheet';
import { MODES, type MomentProps } from './moment';
import { PickerButton } from './PickerButton';

export function MomentInput({ mode, label, value, onChange }: MomentProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { icon, toDate, fromDate, show } = MODES[mode];
  return (
    <>
      <PickerButton label={label} shown={show(value)} icon={icon} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            value={toDate(value)}
            onValueChange={(_event, picked) => onChange(fromDate(picked))}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
