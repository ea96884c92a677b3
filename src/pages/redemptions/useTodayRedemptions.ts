import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from '../../components/useForegroundEffect';
import {
  todayRedemptionsCleared,
  loadTodayRedemptions,
  type TodayRedemptionsState,
} from '../../redux/todayRedemptionsSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { resolvePendingRedemptions } from '../../redux/redemptionThunks';

type TodayRedemptions = Pick<TodayRedemptionsState, 'redemptions' | 'errorCode'> & {
  isRefreshing: boolean;
  loadList: () => void;
  refreshList: () => Promise<void>;
};

/** Loads the list on focus and clears it on blur. */
export function useTodayRedemptions(): TodayRedemptions {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { redemptions, errorCode } = useAppSelector((state) => state.todayRedemptions);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const loadList = useCallback(() => {
    void dispatch(resolvePendingRedemptions());
    return dispatch(loadTodayRedemptions());
  }, [dispatch]);

  useFocusEffect(
    useCallback(() => {
      void loadList();
      return () => dispatch(todayRedemptionsCleared());
    }, [dispatch, loadList]),
  );

  useForegroundEffect(() => {
    if (isFocused) {
      void loadList();
    }
  });

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await loadList();
    setIsRefreshing(false);
  }

  return { redemptions, errorCode, isRefreshing, loadList, refreshList };
}
