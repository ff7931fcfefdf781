import { phone } from './phone';

type State = typeof phone.network;

const listeners = new Set<(state: State) => void>();

export const getNetworkStateAsync = async () => phone.network;

export function addNetworkStateListener(listener: (state: State) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function changeNetwork(state: State) {
  phone.network = state;
  for (const listener of listeners) listener(state);
}
