// Hermes has no Intl.PluralRules. The forced polyfill gives every engine the same plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/lt.js';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '../domain/types';
import { en } from './en';
import { lt } from './lt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, init completes before it returns.
  void instance.init({
    lng: locale,
    fallbackLng: false,
    resources: { en: { translation: en }, lt: { translation: lt } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
