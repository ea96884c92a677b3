import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../domain/errors';
import { getRedemptionStatus } from '../domain/redemptions';
import type { RedemptionRequest, RejectionCode } from '../domain/types';
import { lookupCleared } from './lookupSlice';
import {
  pendingRedemptionFound,
  redemptionCompleted,
  redemptionFailed,
  redemptionSent,
} from './redemptionActions';

export type RedemptionFailure =
  | { kind: 'unconfirmed'; errorCode: ApiErrorCode }
  | { kind: 'refused' }
  | { kind: 'rejected'; rejectionCode: RejectionCode | null }
  | { kind: 'reversed' };

export type Confirmation = {
  /** Fixed while the sheet is open, so that one sheet can redeem at most one use. */
  request: RedemptionRequest;
  /** True if `request.id` was already pending when the sheet opened. */
  isResumed: boolean;
  isSubmitting: boolean;
  failure: RedemptionFailure | null;
};

/** The open Confirm sheet, or null. */
export type ConfirmationState = Confirmation | null;

function applyFailure(state: ConfirmationState, failure: RedemptionFailure): ConfirmationState {
  return state && { ...state, isSubmitting: false, failure };
}

const confirmationSlice = createSlice({
  name: 'confirmation',
  initialState: null as ConfirmationState,
  reducers: {
    confirmationOpened: (
      _state,
      action: PayloadAction<Pick<Confirmation, 'request' | 'isResumed'>>,
    ) => ({ ...action.payload, isSubmitting: false, failure: null }),
    confirmationDismissed: (state) => (state?.isSubmitting ? state : null),
  },
  extraReducers: (builder) => {
    builder
      .addCase(lookupCleared, () => null)
      .addCase(redemptionSent, (state) => state && { ...state, isSubmitting: true })
      .addCase(redemptionCompleted, (state, { payload: response }) => {
        switch (getRedemptionStatus(response)) {
          case 'redeemed':
            return null;
          case 'rejected':
            return applyFailure(state, { kind: 'rejected', rejectionCode: response.errorCode });
          case 'reversed':
            return applyFailure(state, { kind: 'reversed' });
        }
      })
      .addCase(redemptionFailed, (state, { payload: { errorCode, isDefinite } }) =>
        applyFailure(state, isDefinite ? { kind: 'refused' } : { kind: 'unconfirmed', errorCode }),
      )
      .addCase(pendingRedemptionFound, (state, { payload: { redemption } }) => {
        // The sheet would still say "not recorded"; the notice of the redemption replaces it.
        const isObsolete =
          state?.request.id === redemption.id && getRedemptionStatus(redemption) === 'redeemed';
        return isObsolete ? null : state;
      });
  },
});

export const { confirmationOpened, confirmationDismissed } = confirmationSlice.actions;
export const confirmationReducer = confirmationSlice.reducer;
