import { clickAndLoad } from '../steps';
import type { PageStates } from './PageState';

export const REDEMPTION_STATES: PageStates = {
  Overview: { path: '/', enter: (page) => page.locator('.connection-live').waitFor() },
  'Overview, reconnecting': {
    path: '/',
    enter: async (page) => {
      await page.routeWebSocket('**/live', (socket) => socket.close({ code: 1013 }));
      await page.reload();
      await page.locator('.connection-lost').waitFor();
    },
  },
  Redemptions: { path: '/redemptions' },
  'Redemptions, filtered': { path: '/redemptions?service=Express+wash' },
  'Redemptions, no match': { path: '/redemptions?first_day=2020-01-01&last_day=2020-01-31' },
  'Redemptions, invalid dates': { path: '/redemptions?first_day=2020-01-31&last_day=2020-01-01' },
  'Reverse redemption': {
    path: '/redemptions?status=redeemed',
    enter: (page) => clickAndLoad(page, '.cell-actions a'),
  },
  'Reversed redemption': {
    path: '/redemptions?status=reversed',
    enter: (page) => clickAndLoad(page, '.cell-actions a'),
  },
};
