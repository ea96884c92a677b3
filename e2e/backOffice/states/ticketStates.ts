import type { Page } from '@playwright/test';

import { clickAndLoad, openDialog, submitForm } from '../steps';
import type { PageState, PageStates } from './PageState';

/** Starts at the seeded batch with `note`. */
function createBatchState(note: string, enter?: (page: Page) => Promise<unknown>): PageState {
  return {
    path: '/tickets',
    enter: async (page) => {
      await clickAndLoad(page, `tr:has-text("${note}") a`);
      await enter?.(page);
    },
  };
}

export const TICKET_STATES: PageStates = {
  Tickets: { path: '/tickets' },
  'Issue tickets': { path: '/tickets/new' },
  'Issue tickets, errors': {
    path: '/tickets/new',
    enter: (page) => submitForm(page, { ticket_count: '5000' }),
  },
  'Batch of tickets': createBatchState('Town fair'),
  'Batch of tickets, expired': createBatchState('Opening week'),
  'Batch of tickets, revoked': createBatchState('Lost in the post'),
  'Revoke tickets': createBatchState('Town fair', openDialog),
};

export const EMPTY_TICKET_STATES: PageStates = {
  'Empty tickets': { path: '/tickets' },
  'Issue tickets, no service': { path: '/tickets/new' },
};
