import type { Page } from '@playwright/test';

import { clickAndLoad, openDialog, submitForm } from '../steps';
import type { PageState, PageStates } from './PageState';

function createSearchState(text: string): PageState {
  return { path: '/customers', enter: (page) => submitForm(page, { text }) };
}

/** Starts at the seeded customer who has every kind of balance and code. */
function createCustomerState(enter: (page: Page) => Promise<unknown>): PageState {
  return {
    path: '/customers',
    enter: async (page) => {
      await submitForm(page, { text: 'C-100482' });
      await enter(page);
    },
  };
}

export const CUSTOMER_STATES: PageStates = {
  Customers: { path: '/customers' },
  'Customers, several matches': createSearchState('C-100'),
  'Customers, nothing found': createSearchState('ZZZZ-ZZZZ-ZZZZ'),
  Customer: createSearchState('C-100482'),
  'Customer, found by code': createSearchState('5t8w-2n6r-j9cd'),
  'Customer, not yet valid': createSearchState('C-100936'),
  'Customer, expired': createSearchState('C-100611'),
  'Customer, just added': {
    path: '/customers/new',
    enter: async (page, language) => {
      await page.locator('[name=with_code]').uncheck();
      await submitForm(page, {
        external_id: `web-${language}-7f3a9c1e-52b4-4d08-a6e1-0c9d8b7a6f5e`,
      });
    },
  },
  'New customer': { path: '/customers/new' },
  'Add service to customer': createCustomerState((page) =>
    clickAndLoad(page, '[href$="/entitlements/new"]'),
  ),
  'Add service to customer, errors': createCustomerState(async (page) => {
    await clickAndLoad(page, '[href$="/entitlements/new"]');
    await page.locator('summary').click();
    await submitForm(page, { uses: '0' });
  }),
  'Extend validity': createCustomerState((page) => clickAndLoad(page, '[href$="/extend"]')),
  'Issue code': createCustomerState((page) => clickAndLoad(page, '[href$="/codes/new"]')),
  'Issue code, ticket': createCustomerState(async (page) => {
    await clickAndLoad(page, '[href$="/codes/new"]');
    await page.locator('[value=ticket]').check();
  }),
  'Replace code': createCustomerState((page) => clickAndLoad(page, '[href$="/replace"]')),
  'Revoke code': createCustomerState(openDialog),
};
