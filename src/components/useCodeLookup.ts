import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getErrorCode, type ApiErrorCode } from '../domain/errors';
import type { LookupOutcome, LookupResponse } from '../domain/types';
import { playHaptic } from '../feedback/haptics';
import type { AppThunk } from '../redux/createStore';
import { useAppDispatch } from '../redux/hooks';
import { lookupReceived } from '../redux/lookupSlice';
import { resolvePendingRedemptions } from '../redux/redemptionThunks';

type LookupResult =
  { status: 'completed'; outcome: LookupOutcome } | { status: 'failed' } | { status: 'discarded' };

type LookupProgress = { isLoading: boolean; errorCode: ApiErrorCode | null };

type CodeLookup = LookupProgress & {
  /** Unlike `isLoading`, changes synchronously when `lookUpCode` is called. */
  hasActiveLookup: () => boolean;
  /** Opens Scan result if the lookup completes. */
  lookUpCode: (code: string) => Promise<LookupResult>;
};

const IDLE_PROGRESS: LookupProgress = { isLoading: false, errorCode: null };

function requestLookup(code: string): AppThunk<Promise<LookupResponse>> {
  return async (dispatch, _getState, services) => {
    const response = await services.entitlements.lookup(code);
    void dispatch(resolvePendingRedemptions());
    return response;
  };
}

/** Runs one lookup at a time for a screen. A response that arrives after blur is discarded. */
export function useCodeLookup(): CodeLookup {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeRequestRef = useRef<Promise<LookupResponse>>(null);
  const [progress, setProgress] = useState(IDLE_PROGRESS);

  useFocusEffect(
    useCallback(
      () => () => {
        activeRequestRef.current = null;
        setProgress(IDLE_PROGRESS);
      },
      [],
    ),
  );

  const hasActiveLookup = () => activeRequestRef.current !== null;

  async function lookUpCode(code: string): Promise<LookupResult> {
    if (hasActiveLookup()) {
      return { status: 'discarded' };
    }
    const request = dispatch(requestLookup(code));
    activeRequestRef.current = request;
    setProgress({ isLoading: true, errorCode: null });

    try {
      const response = await request;
      if (activeRequestRef.current === request) {
        // The request stays active until blur, so that no lookup starts during the transition.
        dispatch(lookupReceived({ code, response }));
        navigation.navigate('ScanResult');
        return { status: 'completed', outcome: response.outcome };
      }
    } catch (error) {
      if (activeRequestRef.current === request) {
        activeRequestRef.current = null;
        playHaptic('error');
        setProgress({ isLoading: false, errorCode: getErrorCode(error) });
        return { status: 'failed' };
      }
    }
    return { status: 'discarded' };
  }

  return { ...progress, hasActiveLookup, lookUpCode };
}
