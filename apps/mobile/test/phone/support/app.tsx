import { afterEach, expect } from '@jest/globals';
import { createMemoryApi, STAND_IN_CODE, type MemoryApi } from '@shared/api/memoryApi';
import { useDialogs } from '@store/dialog';
import { hideToast } from '@store/toast';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { App } from '../../../src/App';
import { phone } from '../native/phone';

configure({ asyncUtilTimeout: 20_000 });

type Name = string | RegExp;

export const STREET = '12 Oak Lane';

export const see = (text: Name) => screen.findAllByText(text);
export const field = (label: Name) => screen.findByLabelText(label);

function buttonAround(node: ReactTestInstance | null): ReactTestInstance[] {
  if (!node) return [];
  return typeof node.type === 'string' && node.props.onClick ? [node] : buttonAround(node.parent);
}

/** Presses the topmost button that shows or speaks `name`, once it is ready to be pressed. */
export async function tap(name: Name) {
  const target = await waitFor(() => {
    const named = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)];
    const button = named.flatMap(buttonAround).at(-1);
    const { busy, disabled } = button?.props.accessibilityState ?? {};
    if (!button || busy || disabled) throw new Error(`${name} cannot be pressed`);
    return button;
  });
  fireEvent.press(target);
}

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(await field(label), text);
}

export const stored = <Row,>(sql: string) => phone.database!.getAllAsync<Row>(sql, []);

export const expectStored = (sql: string, rows: object[]) =>
  waitFor(async () => expect(await stored(sql)).toEqual(rows));

function forgetMessages() {
  useDialogs.setState({ queue: [] });
  hideToast();
}

afterEach(forgetMessages);

export function launch(api = createMemoryApi()) {
  render(<App api={api} />);
  return api;
}

/** Ends the app without running what leaving a screen would, and drops a transaction that was still open. */
export async function kill() {
  phone.process = Symbol();
  screen.unmount();
  forgetMessages();
  await phone.database?.execAsync('ROLLBACK').catch(() => undefined);
}

export async function relaunch(api: MemoryApi) {
  await kill();
  launch(api);
}

export async function signIn() {
  const api = launch();
  await fill({ 'E-mail address': 'sam@example.com' });
  await tap('Send code');
  await fill({ Code: STAND_IN_CODE });
  await tap('Sign in');
  await see('No inspections scheduled');
  return api;
}

export async function schedule() {
  await tap('New inspection');
  await fill({
    'Customer name': 'Dana Lee',
    'Customer e-mail': 'dana@example.com',
    Street: STREET,
    City: 'Sacramento',
    ZIP: '95821',
  });
  await tap('Save');
  await see(STREET);
}

/** From a new phone to the editor of a first finding. */
export async function startFinding() {
  const api = await signIn();
  await schedule();
  await tap(STREET);
  await tap('Add finding');
  await field('Title');
  return api;
}
