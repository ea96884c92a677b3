import { randomUUID } from 'expo-crypto';

import { getErrorCode, isIndeterminateError } from '../domain/errors';
import type { RedemptionResponse } from '../domain/types';
import { confirmationOpened } from './confirmationSlice';
import type { AppThunk } from './createStore';
import { findEntitlement, lookupReloaded } from './lookupSlice';
import { pendingRedemptionExpired, type PendingRedemption } from './pendingRedemptionsSlice';
import {
  pendingRedemptionFound,
  redemptionCompleted,
  redemptionFailed,
  redemptionSent,
} from './redemptionActions';
import { selectOperator } from './selectors';

/** How long after the last attempt a delayed request is assumed able to reach the server. */
const PENDING_REDEMPTION_TTL_MS = 10 * 60_000;

/** Reuses the entitlement's pending id, because a timeout can follow a commit. */
export function openConfirmation(entitlementId: string): AppThunk {
  return (dispatch, getState) => {
    const { confirmation, pendingRedemptions } = getState();
    if (confirmation) {
      return;
    }
    const pendingId = pendingRedemptions.byEntitlementId[entitlementId]?.id;
    const request = { id: pendingId ?? randomUUID(), entitlementId };
    dispatch(confirmationOpened({ request, isResumed: pendingId !== undefined }));
  };
}

/** Sends the request of the open Confirm sheet. Returns the response if it was applied. */
export function submitRedemption(): AppThunk<Promise<RedemptionResponse | null>> {
  return async (dispatch, getState, services) => {
    const { confirmation, pendingRedemptions } = getState();
    if (!confirmation || confirmation.isSubmitting) {
      return null;
    }
    const { request } = confirmation;
    const isFirstAttempt = !(request.entitlementId in pendingRedemptions.byEntitlementId);
    // A result that no sheet can display is discarded. Its id stays pending and is resolved later.
    const isSheetOpen = () => getState().confirmation?.request.id === request.id;

    dispatch(redemptionSent({ ...request, sentAt: Date.now() }));
    try {
      const response = await services.entitlements.redeem(request.id, request.entitlementId);
      if (isSheetOpen()) {
        dispatch(redemptionCompleted(response));
        return response;
      }
    } catch (error) {
      if (isSheetOpen()) {
        const errorCode = getErrorCode(error);
        const isDefinite = isFirstAttempt && !isIndeterminateError(errorCode);
        dispatch(redemptionFailed({ ...request, errorCode, isDefinite }));
      }
    }
    return null;
  };
}

/** Queries each pending id, and never resends a redemption. An id whose query fails stays pending. */
export function resolvePendingRedemptions(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.allSettled(
      Object.values(getState().pendingRedemptions.byEntitlementId).map((pending) =>
        dispatch(resolvePendingRedemption(pending)),
      ),
    );
}

function resolvePendingRedemption({
  id,
  entitlementId,
}: PendingRedemption): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const queriedAt = Date.now();
    const redemption = await services.redemptions.findById(id);

    // A retry during the query may have completed the redemption or updated `sentAt`.
    const state = getState();
    const pending = state.pendingRedemptions.byEntitlementId[entitlementId];
    if (pending?.id !== id) {
      return;
    }

    if (redemption) {
      dispatch(pendingRedemptionFound({ redemption, operator: selectOperator(state) }));
      const displayedEntitlement = findEntitlement(state.lookup, entitlementId);
      if (displayedEntitlement && displayedEntitlement.lastRedemption?.id !== id) {
        await dispatch(reloadLookup());
      }
    } else if (queriedAt - pending.sentAt > PENDING_REDEMPTION_TTL_MS) {
      dispatch(pendingRedemptionExpired(pending));
    }
  };
}

/**
 * Updates the displayed balances if a notice refers to one of them, unless the lookup changes
 * before the response arrives.
 */
export function reloadLookup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { lookup, pendingRedemptions } = getState();
    const hasNotice = pendingRedemptions.notices.some(({ entitlementId }) =>
      findEntitlement(lookup, entitlementId),
    );
    if (!lookup || !hasNotice) {
      return;
    }
    // After a failure, the next reconnection repeats the request.
    const response = await services.entitlements.lookup(lookup.code).catch(() => null);
    if (response && getState().lookup === lookup) {
      dispatch(lookupReloaded(response));
    }
  };
}
