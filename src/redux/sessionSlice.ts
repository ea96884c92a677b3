import { createSlice, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode, SessionEndReason } from '../domain/errors';
import type { Credentials, Locale, Operator } from '../domain/types';
import { createAppAsyncThunk } from './createAppAsyncThunk';
import type { AppThunk } from './createStore';

export type SessionState = {
  operator: Operator | null;
  /** Why the last sign-in failed, or why the server ended the last session. */
  errorCode: ApiErrorCode | null;
};

const initialState: SessionState = { operator: null, errorCode: null };

export const loadSession = createAppAsyncThunk('session/load', (_, { extra }) =>
  extra.session.loadSession(),
);

export const signIn = createAppAsyncThunk('session/signIn', (credentials: Credentials, { extra }) =>
  extra.session.signIn(credentials),
);

export const fetchOperator = createAppAsyncThunk('session/fetchOperator', (_, { extra }) =>
  extra.session.fetchOperator(),
);

export const saveOperatorLocale = createAppAsyncThunk(
  'session/saveOperatorLocale',
  (locale: Locale, { extra }) => extra.session.saveLocale(locale),
);

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await services.session.signOut();
    dispatch(sessionEnded(null));
  };
}

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionEnded: (_state, action: PayloadAction<SessionEndReason | null>) => ({
      operator: null,
      errorCode: action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(signIn.pending, () => initialState)
      .addCase(signIn.rejected, (state, { error }) => {
        // The server refuses as invalid only credentials that no account can have.
        state.errorCode = error.code === 'VALIDATION_ERROR' ? 'WRONG_CREDENTIALS' : error.code;
      })
      .addMatcher(
        isFulfilled(loadSession, signIn, fetchOperator, saveOperatorLocale),
        (state, action) => {
          state.operator = action.payload;
        },
      );
  },
});

export const { sessionEnded } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
