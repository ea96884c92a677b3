import type { Page } from '@playwright/test';

import { generateDigits } from '../../support/Organisation';
import { chooseFile, PRIMARY_BUTTON, submitWithoutLeaving, uploadFile } from '../importSteps';
import { clickAndLoad, openPage } from '../steps';
import type { PageStates } from './PageState';

const FILE_NAME = 'kiosk-sales.csv';
const HEADER = 'Purchase ID;Customer ID;Service;Code;Code kind;Valid from;Price';

const INVALID_LINES = [
  HEADER,
  'K-1001;C-200101;Express wash;4,77123E+12;ticket;03/04/2027',
  'K-1002;C-200102;Car polish;CARD-2001',
  'K-1003;C-200103;Wash Club;CARD-2001;account;05/04/2027',
  'K-1004;;Wash Club;CARD-2004;ticket',
];

function generateValidLines(): string[] {
  const prefix = generateDigits(6);
  return [
    HEADER,
    `K-${prefix}1;C-${prefix}1;Express wash;477${prefix}0011;ticket;;6,00`,
    `K-${prefix}2;C-${prefix}2;Wash Club;477${prefix}0028;account;;39,00`,
    `K-${prefix}3;C-${prefix}2;Coffee Monthly;477${prefix}0028;account;;25,00`,
    `K-${prefix}4;C-${prefix}3;Wax coating;;;2025-03-01;12,00`,
  ];
}

async function importFile(page: Page, lines = generateValidLines()): Promise<void> {
  await uploadFile(page, FILE_NAME, lines);
  await clickAndLoad(page, PRIMARY_BUTTON);
}

export const IMPORT_STATES: PageStates = {
  'Import, with history': {
    path: '/imports',
    enter: async (page) => {
      await importFile(page);
      await openPage(page, '/imports');
    },
  },
  'Import, checking': {
    path: '/imports',
    enter: async (page) => {
      await chooseFile(page, FILE_NAME, generateValidLines());
      await submitWithoutLeaving(page);
    },
  },
  'Import, refused file': {
    path: '/imports',
    enter: (page) => uploadFile(page, 'kiosk-sales.xls', [HEADER]),
  },
  'Import errors': {
    path: '/imports',
    enter: (page) => uploadFile(page, FILE_NAME, INVALID_LINES),
  },
  'Import preview': {
    path: '/imports',
    enter: (page) => uploadFile(page, FILE_NAME, generateValidLines()),
  },
  'Import result': { path: '/imports', enter: (page) => importFile(page) },
  'Import, nothing new': {
    path: '/imports',
    enter: async (page) => {
      const lines = generateValidLines();
      await importFile(page, lines);
      await uploadFile(page, FILE_NAME, lines);
    },
  },
};

export const EMPTY_IMPORT_STATES: PageStates = { 'Import, empty': { path: '/imports' } };
