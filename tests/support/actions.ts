import { act, screen, userEvent } from '@testing-library/react-native';
import type { BarcodeScanningResult } from 'expo-camera';
import { AppState } from 'react-native';

import type { FakeApi } from '../../dev/fakeApi/FakeApi';
import { ACTIVE_OPERATOR } from '../../dev/testLogins';
import { fakeCamera } from './fakeCamera';
import { setIsConnected } from './fakeNetwork';

/** Advances the fake clock and applies every update that results. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then applies every update that needs no time to pass. */
export async function runAction(action: () => void) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

export function emitScan(data: string, raw?: string) {
  fakeCamera.props.onBarcodeScanned?.({ type: 'qr', data, raw } as BarcodeScanningResult);
}

export function scanCode(data: string, raw?: string) {
  return runAction(() => emitScan(data, raw));
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectTab(name: string) {
  return pressControl('tab', name);
}

export function fillField(label: string, text: string) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

export async function submitSignIn({ login, password } = ACTIVE_OPERATOR) {
  await fillField('Email or username', login);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function confirmSignOut() {
  await selectTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

export function setConnection(api: FakeApi, isConnected: boolean) {
  api.isReachable = isConnected;
  return runAction(() => setIsConnected(isConnected));
}

export async function reconnectNetwork(api: FakeApi) {
  await setConnection(api, false);
  await setConnection(api, true);
}

export function enterForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  return runAction(() => activeCalls.forEach(([, listener]) => listener('active')));
}
