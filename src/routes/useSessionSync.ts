import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '../components/useForegroundEffect';
import { useIsOffline } from '../components/useIsOffline';
import { useAppDispatch } from '../redux/hooks';
import { reloadLookup, resolvePendingRedemptions } from '../redux/redemptionThunks';
import { fetchOperator } from '../redux/sessionSlice';

/**
 * Updates the operator and resolves pending redemptions at the start of a session, when the
 * connection returns, and when the app returns to the foreground.
 */
export function useSessionSync(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  const syncSession = useCallback(() => {
    if (!isOffline) {
      void dispatch(fetchOperator());
      void dispatch(resolvePendingRedemptions());
      void dispatch(reloadLookup());
    }
  }, [dispatch, isOffline]);

  useEffect(syncSession, [syncSession]);
  useForegroundEffect(syncSession);
}
