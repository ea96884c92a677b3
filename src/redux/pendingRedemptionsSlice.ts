import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isIndeterminateError } from '../domain/errors';
import { getRedemptionStatus } from '../domain/redemptions';
import type { Redemption, RedemptionRequest } from '../domain/types';
import {
  pendingRedemptionFound,
  redemptionCompleted,
  redemptionFailed,
  redemptionSent,
} from './redemptionActions';

/** A redemption that was sent and has no definite response. `sentAt` is its last attempt. */
export type PendingRedemption = RedemptionRequest & { sentAt: number };

export type PendingRedemptionsState = {
  byEntitlementId: Record<string, PendingRedemption>;
  /** Formerly pending redemptions that the server had recorded. Each is shown until dismissed. */
  notices: Redemption[];
};

const initialState: PendingRedemptionsState = { byEntitlementId: {}, notices: [] };

const pendingRedemptionsSlice = createSlice({
  name: 'pendingRedemptions',
  initialState,
  reducers: {
    pendingRedemptionExpired(state, { payload }: PayloadAction<PendingRedemption>) {
      delete state.byEntitlementId[payload.entitlementId];
    },
    noticeDismissed(state, { payload: redemptionId }: PayloadAction<string>) {
      state.notices = state.notices.filter((redemption) => redemption.id !== redemptionId);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(redemptionSent, (state, { payload }) => {
        state.byEntitlementId[payload.entitlementId] = payload;
      })
      .addCase(redemptionCompleted, (state, { payload }) => {
        delete state.byEntitlementId[payload.entitlement.id];
      })
      .addCase(redemptionFailed, (state, { payload }) => {
        if (!isIndeterminateError(payload.errorCode)) {
          delete state.byEntitlementId[payload.entitlementId];
        }
      })
      .addCase(pendingRedemptionFound, (state, { payload: { redemption } }) => {
        delete state.byEntitlementId[redemption.entitlementId];
        if (getRedemptionStatus(redemption) === 'redeemed') {
          state.notices.push(redemption);
        }
      });
  },
});

export const { pendingRedemptionExpired, noticeDismissed } = pendingRedemptionsSlice.actions;
export const pendingRedemptionsReducer = pendingRedemptionsSlice.reducer;
