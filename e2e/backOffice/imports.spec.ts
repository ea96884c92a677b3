import type { Page } from '@playwright/test';

import { generateDigits } from '../support/Organisation';
import { expect, test } from './fixtures';
import { chooseFile, submitWithoutLeaving, uploadFile } from './importSteps';
import { addService } from './steps';

const HEADER = 'Purchase ID,Customer ID,Service';
const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Adds a service, and opens the preview of a file with one purchase of it. */
async function openPreview(page: Page): Promise<{ customerId: string; serviceName: string }> {
  const digits = generateDigits();
  const customerId = `C-${digits}`;
  const serviceName = `Wash ${digits}`;
  await addService(page, serviceName, `Plovimas ${digits}`);
  await uploadFile(page, 'sales.csv', [HEADER, `P-${digits},${customerId},${serviceName}`]);
  return { customerId, serviceName };
}

test('an imported purchase appears on its customer’s page', async ({ backOffice }) => {
  const { customerId, serviceName } = await openPreview(backOffice);

  await backOffice.getByRole('button', { name: 'Import 1 purchase' }).click();

  await backOffice.getByRole('link', { name: 'See customers' }).click();
  await backOffice.getByRole('link', { name: customerId }).click();
  await expect(backOffice.getByRole('row', { name: serviceName })).toBeVisible();
});

test('another server process can confirm an upload', async ({ backOffice, replicaServer }) => {
  await openPreview(backOffice);
  await backOffice.goto(replicaServer.url + new URL(backOffice.url()).pathname);

  await backOffice.getByRole('button', { name: 'Import 1 purchase' }).click();

  await expect(backOffice.getByRole('heading', { name: '1 purchase imported' })).toBeVisible();
});

test('shows that it is working while a file is checked', async ({ backOffice }) => {
  await chooseFile(backOffice, 'sales.csv', [HEADER]);

  await submitWithoutLeaving(backOffice);

  await expect(backOffice.getByText('Checking the file…')).toBeVisible();
});

test('shows that it is working while purchases are written', async ({ backOffice }) => {
  await openPreview(backOffice);

  await submitWithoutLeaving(backOffice);

  await expect(backOffice.getByText('Importing the purchases…')).toBeVisible();
});

test('refuses an oversized file before sending it', async ({ backOffice }) => {
  await chooseFile(backOffice, 'sales.csv', ['a'.repeat(MAX_FILE_BYTES + 1)]);

  await expect(backOffice.getByRole('alert')).toContainText('This file is larger than 10 MB.');
});

test('choosing a cause lists only its errors', async ({ backOffice }) => {
  await uploadFile(backOffice, 'sales.csv', [HEADER, 'P-1,C-1,Polish', 'P-2,,Polish']);

  await backOffice.getByRole('link', { name: 'A required value is missing' }).click();

  await expect(backOffice.getByRole('cell')).toHaveText([
    '3',
    'Customer ID',
    'Empty cell',
    'A required value is missing',
  ]);
});
