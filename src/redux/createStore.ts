import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import { confirmationReducer, type ConfirmationState } from './confirmationSlice';
import { todayRedemptionsReducer, type TodayRedemptionsState } from './todayRedemptionsSlice';
import { lookupReducer, type LookupState } from './lookupSlice';
import { pendingRedemptionsReducer, type PendingRedemptionsState } from './pendingRedemptionsSlice';
import { preferencesReducer, type PreferencesState } from './preferencesSlice';
import { sessionEnded, sessionReducer, type SessionState } from './sessionSlice';

export type RootState = {
  confirmation: ConfirmationState;
  todayRedemptions: TodayRedemptionsState;
  lookup: LookupState;
  pendingRedemptions: PendingRedemptionsState;
  preferences: PreferencesState;
  session: SessionState;
};

const combinedReducer = combineReducers({
  confirmation: confirmationReducer,
  todayRedemptions: todayRedemptionsReducer,
  lookup: lookupReducer,
  pendingRedemptions: pendingRedemptionsReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
});

/** The end of a session resets every slice except `preferences` and `pendingRedemptions`. */
function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const retainedState = sessionEnded.match(action)
    ? { preferences: state?.preferences, pendingRedemptions: state?.pendingRedemptions }
    : state;
  return combinedReducer(retainedState, action);
}

export function createStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  services.session.setSessionEndListener((reason) => store.dispatch(sessionEnded(reason)));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
