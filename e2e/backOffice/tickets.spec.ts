import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { generateDigits } from '../support/Organisation';
import { expect, test } from './fixtures';
import { addService, openPage } from './steps';

async function issueTickets(page: Page, ticketCount: number): Promise<void> {
  const serviceName = `Express wash ${generateDigits()}`;
  await addService(page, serviceName, `Greitasis plovimas ${generateDigits()}`);
  await page.getByRole('link', { name: 'Tickets', exact: true }).click();
  await page.getByRole('link', { name: 'Issue tickets' }).click();
  await page.getByLabel(serviceName).check();
  await page.getByLabel('Number of tickets').fill(String(ticketCount));
  await page.getByRole('button', { name: 'Issue tickets' }).click();
  await expect(page.getByText(`${ticketCount} tickets issued and ready to print.`)).toBeVisible();
  await page.waitForLoadState();
}

async function downloadPdf(control: Locator): Promise<{ fileName: string; pageCount: number }> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  const content = await readFile(await download.path(), 'latin1');
  const pageObjects = [...content.matchAll(/\/Type \/Page\b/g)];
  return { fileName: download.suggestedFilename(), pageCount: pageObjects.length };
}

test('an issued batch downloads in the chosen format and language', async ({ backOffice }) => {
  await issueTickets(backOffice, 12);
  await backOffice.getByRole('radio', { name: 'Barcode (Code 128)' }).check();
  await backOffice.getByRole('radio', { name: 'Lietuvių' }).check();

  const pdf = await downloadPdf(backOffice.getByRole('button', { name: 'Download PDF' }));

  expect(pdf.fileName).toMatch(/^tikra-batch-\d+-code128-lt\.pdf$/);
  expect(pdf.pageCount).toBe(2);
});

test('a batch is revoked after a confirmation', async ({ backOffice }) => {
  await issueTickets(backOffice, 3);
  await backOffice.getByRole('button', { name: 'Revoke batch' }).click();

  await backOffice.getByRole('dialog').getByRole('button', { name: 'Revoke batch' }).click();

  await expect(backOffice.getByText('Revoked tickets 3')).toBeVisible();
  await expect(backOffice.getByRole('button', { name: 'Download PDF' })).toBeHidden();
});

test('the customer page downloads a code as one page', async ({ backOffice, organisation }) => {
  const customer = await organisation.createCustomer();
  await organisation.issueAccountCode(customer);
  await openPage(backOffice, `/customers/${customer.id}`);

  const pdf = await downloadPdf(backOffice.getByRole('link', { name: 'Print' }));

  expect(pdf.pageCount).toBe(1);
});
