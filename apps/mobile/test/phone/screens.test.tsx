import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { changeNetwork } from './native/network';
import { phone } from './native/phone';
import { cachedPicture } from './native/pictures';
import { expectStored, field, fill, see, signIn, startFinding, STREET, tap } from './support/app';
import { nativeProblems } from './support/nativeRules';
import { gesture, layOut } from './support/touch';

jest.mock('expo-sharing', () => ({ shareAsync: require('@jest/globals').jest.fn() }));

const DRAG = [40, 40, 120, 200, 200].map((at) => ({ x: at, y: at, translationX: at - 40, translationY: 0 }));

/** Taps `name`, waits for `sign` to show, and checks what is then on screen. */
async function visit(name: string | RegExp, sign: string | RegExp) {
  await tap(name);
  await see(sign);
  expect(nativeProblems()).toEqual([]);
}

async function measured(label: string) {
  return waitFor(() => {
    layOut();
    return screen.getByLabelText(label);
  });
}

test('every screen of Settings draws natively', async () => {
  await signIn();
  await visit('Settings', 'Sign out');
  const lists = [
    ['ZIP price list', 'Add price', 'Price ($)'],
    ['Categories', 'Add category', 'Default section'],
    ['Wording library', 'Add entry', 'Recommendation'],
  ] as const;
  for (const [row, add, sign] of lists) {
    await visit(row, add);
    await visit(add, sign);
    await tap('Back');
    await see(add);
    await tap('Back');
  }
  await visit('Your details', 'Your license number');
  await tap('Back');
  await visit('Tax rate', 'Tax rate (%)');
  await tap('Back');
  await visit('Sign out', 'Sign out?');
});

test('every screen of an inspection draws natively, from the first photo to the shared report', async () => {
  const api = await startFinding();
  await fill({ Title: 'Mud tubes', 'Estimated cost ($)': '450' });
  await visit('Add photo', 'Done');
  await tap('Take photo');
  await expectStored('SELECT width FROM pictures', [{ width: 1200 }]);
  await tap('Done');
  await visit(/^Photo 1/, 'Caption');
  layOut();
  await visit('Mark', 'Mark the photo');
  await gesture(await measured('Photo to mark'), DRAG);
  await expectStored("SELECT marks ->> '$[0].kind' AS kind FROM photos", [{ kind: 'arrow' }]);
  await tap('Done');
  await visit('Move', 'No other finding has room for a photo.');
  await tap('Close');
  await tap('Back');
  await visit('Place on diagram', /^Tap the diagram/);
  await gesture(await measured('Diagram canvas'), DRAG);
  await field('Pin 1');
  await tap('Back to finding');
  await visit('Save', 'Add finding');

  await visit('Building', 'Year built');
  await fill({ Description: 'One story.' });
  await visit('Diagram', 'Eraser');
  await gesture(await measured('Diagram canvas'), DRAG);
  await visit('Text', 'Eraser');
  await gesture(await measured('Diagram canvas'), DRAG);
  await fill({ 'Label text': 'Garage' });
  await tap('Add label');
  await expectStored('SELECT json_array_length(strokesJson) AS strokes FROM diagrams', [{ strokes: 2 }]);
  await visit('Import', 'Choose image');
  await visit('Pricing', 'Subtotal');
  await visit('#1 Mud tubes', 'Estimated cost ($)');
  await visit('Review findings', '1 finding');
  await tap('Back');

  await visit('Payment', 'No payments recorded yet.');
  await visit('Record payment', 'Amount ($)');
  await fill({ 'Amount ($)': '100' });
  await visit('Save', 'Void');
  await visit('Send receipt', 'Other addresses');
  await tap('Back');

  await visit('Submit', 'Submit report');
  await visit('Header and footer: not done', 'Company name');
  await fill({
    'Company name': 'Lee Pest',
    'Company license number': 'PR 1',
    Address: '1 Main St',
    'Certification statement': 'Inspected.',
  });
  phone.toPick = [cachedPicture({ format: 'png', width: 600, height: 200 })];
  await visit('Choose logo', 'Remove');
  await tap('Back');

  Object.assign(api.conditions, { offline: true, badAddresses: ['dana@example.com'] });
  changeNetwork({ isConnected: false });
  await visit('Submit report', 'Submit this inspection?');
  await visit('Submit', /^1 item queued/);
  api.conditions.offline = false;
  changeNetwork({ isConnected: true });
  await visit('Correct address', 'Send report');
  await tap('Back');
  await tap('Share report');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await visit('Back', 'E-mail refused');
  await see(STREET);
  expect(api.pictures.size).toBe(2);
});
