import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { LOCALES, THEME_MODES, type ThemeMode } from '../domain/preferences';
import type { Locale } from '../domain/types';
import { createAppAsyncThunk } from './createAppAsyncThunk';

export type PreferencesState = { locale: Locale; themeMode: ThemeMode };

function getDefaultPreferences(): PreferencesState {
  return { locale: getLocales()[0].languageCode === 'lt' ? 'lt' : 'en', themeMode: 'system' };
}

export const loadPreferences = createAppAsyncThunk('preferences/load', async (_, { extra }) => {
  const [storedLocale, storedThemeMode] = await Promise.all([
    extra.storage.getItem('preferences.locale'),
    extra.storage.getItem('preferences.themeMode'),
  ]);
  return {
    locale: LOCALES.find((locale) => locale === storedLocale),
    themeMode: THEME_MODES.find((themeMode) => themeMode === storedThemeMode),
  };
});

export const changeLocale = createAppAsyncThunk(
  'preferences/changeLocale',
  (locale: Locale, { extra }) => extra.storage.setItem('preferences.locale', locale),
);

export const changeThemeMode = createAppAsyncThunk(
  'preferences/changeThemeMode',
  (themeMode: ThemeMode, { extra }) => extra.storage.setItem('preferences.themeMode', themeMode),
);

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: getDefaultPreferences,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadPreferences.fulfilled, (state, { payload }) => ({
        locale: payload.locale ?? state.locale,
        themeMode: payload.themeMode ?? state.themeMode,
      }))
      // A change applies on `pending`, without waiting for the storage write.
      .addCase(changeLocale.pending, (state, action) => {
        state.locale = action.meta.arg;
      })
      .addCase(changeThemeMode.pending, (state, action) => {
        state.themeMode = action.meta.arg;
      });
  },
});

export const preferencesReducer = preferencesSlice.reducer;
