import { createSlice, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';

import { getRedemptionStatus } from '../domain/redemptions';
import type { Redemption, RedemptionRequest } from '../domain/types';
import {
  pendingRedemptionFound,
  redemptionCompleted,
  redemptionFailed,
  redemptionSent,
} from './redemptionActions';
import { loadSession, sessionEnded, signIn } from './sessionSlice';

/** A redemption that was sent and has no definite response. `sentAt` is its last attempt. */
export type PendingRedemption = RedemptionRequest & { sentAt: number };

export type PendingRedemptionsState = {
  operatorId: string | undefined;
  byEntitlementId: Record<string, PendingRedemption>;
  /** Formerly pending redemptions that the server had recorded. Each is shown until dismissed. */
  notices: Redemption[];
};

const initialState: PendingRedemptionsState = {
  operatorId: undefined,
  byEntitlementId: {},
  notices: [],
};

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
        if (payload.isDefinite) {
          delete state.byEntitlementId[payload.entitlementId];
        }
      })
      .addCase(pendingRedemptionFound, (state, { payload: { redemption } }) => {
        delete state.byEntitlementId[redemption.entitlementId];
        if (getRedemptionStatus(redemption) === 'redeemed') {
          state.notices.push(redemption);
        }
      })
      .addCase(sessionEnded, (state, { payload: reason }) => {
        if (reason === null) {
          return initialState;
        }
        // The server ended the session. Keep only the ids, for this operator's next sign-in.
        for (const { id, entitlementId, createdAt } of state.notices) {
          state.byEntitlementId[entitlementId] ??= {
            id,
            entitlementId,
            sentAt: Date.parse(createdAt),
          };
        }
        state.notices = [];
      })
      .addMatcher(isFulfilled(loadSession, signIn), (state, { payload: operator }) =>
        state.operatorId === operator?.id ? state : { ...initialState, operatorId: operator?.id },
      );
  },
});

export const { pendingRedemptionExpired, noticeDismissed } = pendingRedemptionsSlice.actions;
export const pendingRedemptionsReducer = pendingRedemptionsSlice.reducer;
