import type { Page } from '@playwright/test';

import { test as base, expect } from '../support/fixtures';
import { signIn, type Language } from './steps';

type Fixtures = {
  /** Follows the `locale` option. */
  language: Language;
  /** `page` at Overview, signed in as `administrator`. */
  backOffice: Page;
};

export const VARIANTS = {
  'en-light': { locale: 'en-GB', colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  'lt-dark': { locale: 'lt-LT', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
} as const;

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors, 'uncaught exceptions and content security policy violations').toEqual([]);
  },

  language: ({ locale }, provide) => provide(locale?.startsWith('lt') ? 'lt' : 'en'),

  backOffice: async ({ page, administrator, language }, provide) => {
    await signIn(page, administrator, { language });
    await provide(page);
  },
});

export { expect };
