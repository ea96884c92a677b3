import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let state = { isConnected: true };

function addListener(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setIsConnected(isConnected: boolean) {
  state = { isConnected };
  listeners.forEach((listener) => listener());
}

/** Replaces netinfo, whose own mock cannot re-render a component on a change. */
export const netInfoModule = {
  configure: jest.fn(),
  useNetInfo: () => useSyncExternalStore(addListener, () => state),
};
