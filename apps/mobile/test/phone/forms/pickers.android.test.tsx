import { expect, jest, test } from '@jest/globals';
import { MomentInput } from '@shared/components/forms/MomentInput';
import { Select } from '@shared/components/forms/Select';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import dateDialog from '../native/dateDialog';
import { hostView, SEVERITY } from '../support/pickers';

test.each<['date' | 'time', string, Date, Date, string]>([
  ['date', '2026-03-08', new Date(2026, 2, 8, 12), new Date(2026, 10, 1, 23, 30), '2026-11-01'],
  ['time', '02:30', new Date(2026, 0, 15, 2, 30), new Date(2026, 0, 15, 16, 5), '16:05'],
])('the %s has a system dialog of its own', async (mode, value, opensAt, picked, stored) => {
  const onChange = jest.fn();
  dateDialog.open.mockResolvedValue({ action: `${mode}SetAction`, timestamp: picked.getTime() });
  render(<MomentInput mode={mode} label="When" value={value} onChange={onChange} />);
  fireEvent.press(await screen.findByLabelText(/^When/));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(stored));
  expect(dateDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: opensAt.getTime() }));
});

test('the drop-down reports a new choice, and not the one it already shows', () => {
  const onChange = jest.fn();
  render(<Select {...SEVERITY} onChange={onChange} />);
  for (const position of [0, 1])
    fireEvent(hostView('RNCAndroidDialogPicker')!, 'select', { nativeEvent: { position } });
  expect(onChange.mock.calls).toEqual([['major']]);
});
