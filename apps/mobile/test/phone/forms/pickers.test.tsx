import { expect, jest, test } from '@jest/globals';
import { MomentInput } from '@shared/components/forms/MomentInput';
import { Select } from '@shared/components/forms/Select';
import '@shared/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { hostView, SEVERITY } from '../support/pickers';

test.each<['date' | 'time', string, string, Date, string]>([
  ['date', '2026-03-08', 'Mar 8, 2026', new Date(2026, 10, 1, 23, 30), '2026-11-01'],
  ['time', '02:30', '2:30 AM', new Date(2026, 0, 15, 16, 5), '16:05'],
])('the %s is picked in a sheet, in the phone’s time zone', async (mode, value, shown, picked, stored) => {
  const onChange = jest.fn();
  render(<MomentInput mode={mode} label="When" value={value} onChange={onChange} />);
  fireEvent.press(await screen.findByLabelText(`When: ${shown}`));
  hostView('RNDateTimePicker')?.props.onChange({ nativeEvent: { timestamp: picked.getTime() } });
  expect(onChange).toHaveBeenCalledWith(stored);
  fireEvent.press(screen.getByLabelText('Close'));
  expect(hostView('RNDateTimePicker')).toBeUndefined();
});

test('the wheel shows only once its field is tapped, and reports a new choice', async () => {
  const onChange = jest.fn();
  render(<Select {...SEVERITY} onChange={onChange} />);
  expect(hostView('RNCPicker')).toBeUndefined();
  fireEvent.press(await screen.findByLabelText('Severity: Minor'));
  fireEvent(hostView('RNCPicker')!, 'change', { nativeEvent: { newValue: 'major', newIndex: 1 } });
  expect(onChange.mock.calls).toEqual([['major']]);
});

test('a read-only choice opens no wheel', async () => {
  render(<Select {...SEVERITY} readOnly onChange={jest.fn()} />);
  fireEvent.press(await screen.findByLabelText('Severity: Minor'));
  expect(hostView('RNCPicker')).toBeUndefined();
});
