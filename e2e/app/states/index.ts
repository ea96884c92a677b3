import type { PhoneApp } from '../../support/PhoneApp';
import { test as base } from '../support/fixtures';
import type { AppState } from './AppState';
import { confirmStates } from './confirmStates';
import { manualEntryStates } from './manualEntryStates';
import { redemptionsStates } from './redemptionsStates';
import { scannerStates } from './scannerStates';
import { scanResultStates } from './scanResultStates';
import { settingsStates } from './settingsStates';
import { signInStates } from './signInStates';

const STATES_BY_SCREEN = {
  'Sign-in': signInStates,
  Scanner: scannerStates,
  'Manual entry': manualEntryStates,
  'Scan result': scanResultStates,
  Confirm: confirmStates,
  'My redemptions': redemptionsStates,
  Settings: settingsStates,
};

/** Every state of every screen. The accessibility tests and the screenshots both use this list. */
export const APP_STATES = Object.entries(STATES_BY_SCREEN).flatMap(([screen, states]) =>
  Object.entries(states).map(([name, state]) => ({ title: `${screen}: ${name}`, state })),
);

type Fixtures = { enterState: (app: PhoneApp, state: AppState) => Promise<void> };

export const test = base.extend<Fixtures>({
  enterState: ({ accounts, camera, operator, organisation, staffApi }, provide) =>
    provide(async (app, state) => {
      await state({ app, t: app.t, accounts, camera, operator, organisation, staffApi });
      await app.waitUntilStable();
    }),
});
