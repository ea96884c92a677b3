import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from '../../components/useForegroundEffect';
import { historyCleared, loadHistory, type HistoryState } from '../../redux/historySlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

type TodayRedemptions = Pick<HistoryState, 'redemptions' | 'errorCode'> & {
  isRefreshing: boolean;
  loadList: () => void;
  refreshList: () => Promise<void>;
};

/** Loads the list on focus and clears it on blur. */
export function useTodayRedemptions(): TodayRedemptions {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { redemptions, errorCode } = useAppSelector((state) => state.history);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const loadList = useCallback(() => dispatch(loadHistory()), [dispatch]);

  useFocusEffect(
    useCallback(() => {
      void loadList();
      return () => dispatch(historyCleared());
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
