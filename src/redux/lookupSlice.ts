import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getRedemptionStatus } from '../domain/redemptions';
import type { Entitlement, LookupResponse } from '../domain/types';
import { pendingRedemptionFound, redemptionCompleted } from './redemptionActions';

type Lookup = { code: string; response: LookupResponse };

/** The lookup that Scan result displays. Null on every other screen. */
export type LookupState = Lookup | null;

export function findEntitlement(state: LookupState, id: string | null): Entitlement | undefined {
  return state?.response.entitlements.find((entitlement) => entitlement.id === id);
}

function updateEntitlement(
  state: LookupState,
  id: string | null,
  changes: Partial<Entitlement>,
): void {
  const entitlement = findEntitlement(state, id);
  if (entitlement) {
    Object.assign(entitlement, changes);
  }
}

const lookupSlice = createSlice({
  name: 'lookup',
  initialState: null as LookupState,
  reducers: {
    lookupReceived: (_state, action: PayloadAction<Lookup>) => action.payload,
    lookupCleared: () => null,
    lookupReloaded(state, { payload: response }: PayloadAction<LookupResponse>) {
      for (const entitlement of response.entitlements) {
        updateEntitlement(state, entitlement.id, entitlement);
      }
      if (state && response.outcome === 'ALREADY_USED') {
        // The operator has just redeemed the ticket's last use, so the outcome stays VALID.
        updateEntitlement(state, state.response.ticketEntitlementId, {
          remainingUses: 0,
          rejectionCode: 'ALREADY_USED',
        });
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(redemptionCompleted, (state, { payload: { entitlement } }) => {
        updateEntitlement(state, entitlement.id, entitlement);
      })
      .addCase(pendingRedemptionFound, (state, { payload: { redemption, operator } }) => {
        if (getRedemptionStatus(redemption) === 'redeemed') {
          updateEntitlement(state, redemption.entitlementId, {
            lastRedemption: {
              id: redemption.id,
              createdAt: redemption.createdAt,
              operatorId: operator.id,
              siteName: operator.site.name,
            },
          });
        }
      });
  },
});

export const { lookupReceived, lookupCleared, lookupReloaded } = lookupSlice.actions;
export const lookupReducer = lookupSlice.reducer;
