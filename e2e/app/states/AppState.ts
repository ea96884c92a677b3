import type { TFunction } from 'i18next';

import type { FakeCamera } from '../../support/FakeCamera';
import type { Operator, Organisation } from '../../support/Organisation';
import type { PhoneApp } from '../../support/PhoneApp';
import type { StaffApi } from '../../support/StaffApi';
import type { AccountFactory } from '../support/AccountFactory';

export type StateContext = {
  app: PhoneApp;
  t: TFunction;
  accounts: AccountFactory;
  camera: FakeCamera;
  operator: Operator;
  organisation: Organisation;
  staffApi: StaffApi;
};

/** Starts at Sign-in, and returns when the state is visible. */
export type AppState = (context: StateContext) => Promise<void>;

export type AppStates = Record<string, AppState>;
