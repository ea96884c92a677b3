import type { Page } from '@playwright/test';

import type { Language } from '../steps';

export type PageState = {
  /** The first page, relative to /back-office. */
  path: string;
  /** Leads from that page to the state. */
  enter?: (page: Page, language: Language) => Promise<unknown>;
};

export type PageStates = Record<string, PageState>;
