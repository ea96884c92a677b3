import { createSlice } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../domain/errors';
import type { Redemption } from '../domain/types';
import { createAppAsyncThunk } from './createAppAsyncThunk';

export type HistoryState = {
  /** The request in flight. A response to any other request is discarded. */
  requestId: string | null;
  redemptions: Redemption[] | null;
  errorCode: ApiErrorCode | null;
};

const initialState: HistoryState = { requestId: null, redemptions: null, errorCode: null };

export const loadHistory = createAppAsyncThunk('history/load', (_, { extra }) =>
  extra.redemptions.listToday(),
);

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: { historyCleared: () => initialState },
  extraReducers: (builder) => {
    builder
      .addCase(loadHistory.pending, (state, { meta }) => {
        state.requestId = meta.requestId;
        state.errorCode = null;
      })
      .addCase(loadHistory.fulfilled, (state, { meta, payload }) => {
        if (state.requestId === meta.requestId) {
          state.requestId = null;
          state.redemptions = payload;
        }
      })
      .addCase(loadHistory.rejected, (state, { meta, error }) => {
        if (state.requestId === meta.requestId) {
          state.requestId = null;
          state.errorCode = error.code;
        }
      });
  },
});

export const { historyCleared } = historySlice.actions;
export const historyReducer = historySlice.reducer;
