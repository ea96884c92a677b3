import { clickAndLoad, openDialog, openPage, submitForm } from '../steps';
import type { PageStates } from './PageState';

export const ORGANISATION_STATES: PageStates = {
  Menu: {
    path: '/sites',
    enter: async (page) => {
      await page.setViewportSize({ width: 320, height: 720 });
      await page.locator('.menu-button').click();
    },
  },
  Services: { path: '/services' },
  'New service, errors': { path: '/services/new', enter: (page) => submitForm(page) },
  'Edit service': { path: '/services', enter: (page) => clickAndLoad(page, '.cell-title a') },
  'Delete service': { path: '/services', enter: openDialog },
  Operators: { path: '/staff' },
  'New operator': { path: '/staff/operators/new' },
  'Edit operator': { path: '/staff', enter: (page) => clickAndLoad(page, '.cell-title a') },
  'Reset password': { path: '/staff', enter: (page) => clickAndLoad(page, '[href$="/password"]') },
  'Disable operator': { path: '/staff', enter: openDialog },
  Administrators: { path: '/staff/administrators' },
  'New administrator': { path: '/staff/administrators/new' },
  Sites: { path: '/sites' },
  'New site': { path: '/sites/new' },
  'Edit site': { path: '/sites', enter: (page) => clickAndLoad(page, '.cell-title a') },
  'New API key': { path: '/api-keys/new' },
  'API key created': {
    path: '/api-keys/new',
    enter: (page) => submitForm(page, { name: 'Kiosks' }),
  },
  'API keys': {
    path: '/api-keys/new',
    enter: async (page) => {
      await submitForm(page, { name: 'Web shop' });
      await openPage(page, '/api-keys');
    },
  },
  'Audit log': {
    path: '/settings',
    enter: async (page) => {
      await submitForm(page, { support_phone: '+370 600 00001' });
      await openPage(page, '/audit-log');
    },
  },
  'Settings, saved': { path: '/settings', enter: (page) => submitForm(page) },
  'My account': { path: '/account' },
};

export const EMPTY_STATES: PageStates = {
  'Empty overview': { path: '/' },
  'Empty customers': { path: '/customers' },
  'Empty redemptions': { path: '/redemptions' },
  'Empty services': { path: '/services' },
  'Empty operators': { path: '/staff' },
  'Empty sites': { path: '/sites' },
  'Empty API keys': { path: '/api-keys' },
  'New operator, no site': { path: '/staff/operators/new' },
};
