import { createAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../domain/errors';
import type { Operator, Redemption, RedemptionRequest, RedemptionResponse } from '../domain/types';

// The confirmation, lookup and pendingRedemptions slices all handle these actions.

export const redemptionSent = createAction<RedemptionRequest & { sentAt: number }>(
  'redemption/sent',
);

export const redemptionCompleted = createAction<RedemptionResponse>('redemption/completed');

/** `isDefinite` is true if no attempt with this id can have been committed. */
export const redemptionFailed = createAction<
  RedemptionRequest & { errorCode: ApiErrorCode; isDefinite: boolean }
>('redemption/failed');

/** The server has a redemption whose response the app never received. */
export const pendingRedemptionFound = createAction<{
  redemption: Redemption;
  operator: Operator;
}>('redemption/pendingFound');
