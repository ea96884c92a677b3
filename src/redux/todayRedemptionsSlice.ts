import { createSlice } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../domain/errors';
import type { Redemption } from '../domain/types';
import { createAppAsyncThunk } from './createAppAsyncThunk';

export type TodayRedemptionsState = {
  /** The request in flight. A response to any other request is discarded. */
  requestId: string | null;
  redemptions: Redemption[] | null;
  errorCode: ApiErrorCode | null;
};

const initialState: TodayRedemptionsState = { requestId: null, redemptions: null, errorCode: null };

export const loadTodayRedemptions = createAppAsyncThunk('todayRedemptions/load', (_, { extra }) =>
  extra.redemptions.listToday(),
);

const todayRedemptionsSlice = createSlice({
  name: 'todayRedemptions',
  initialState,
  reducers: { todayRedemptionsCleared: () => initialState },
  extraReducers: (builder) => {
    builder
      .addCase(loadTodayRedemptions.pending, (state, { meta }) => {
        state.requestId = meta.requestId;
        state.errorCode = null;
      })
      .addCase(loadTodayRedemptions.fulfilled, (state, { meta, payload }) => {
        if (state.requestId === meta.requestId) {
          state.requestId = null;
          state.redemptions = payload;
        }
      })
      .addCase(loadTodayRedemptions.rejected, (state, { meta, error }) => {
        if (state.requestId === meta.requestId) {
          state.requestId = null;
          state.errorCode = error.code;
        }
      });
  },
});

export const { todayRedemptionsCleared } = todayRedemptionsSlice.actions;
export const todayRedemptionsReducer = todayRedemptionsSlice.reducer;
