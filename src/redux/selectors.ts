import { createSelector } from '@reduxjs/toolkit';

import { createDateFormatter } from '../domain/dates';
import type { Locale, Operator } from '../domain/types';
import type { RootState } from './createStore';

export function selectLocale(state: RootState): Locale {
  return state.preferences.locale;
}

/** For screens that are registered only during a session. */
export function selectOperator(state: RootState): Operator {
  if (!state.session.operator) {
    throw new Error('selectOperator requires a session, but session.operator is null');
  }
  return state.session.operator;
}

export const selectDateFormatter = createSelector(
  selectLocale,
  (state: RootState) => selectOperator(state).site.timezone,
  (state: RootState) => selectOperator(state).organisation.timezone,
  createDateFormatter,
);
