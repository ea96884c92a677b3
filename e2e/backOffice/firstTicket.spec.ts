import type { Page } from '@playwright/test';

import type { Credentials } from '../../src/domain/types';
import { generateDigits, Organisation } from '../support/Organisation';
import { expect, test } from './fixtures';
import { addService, signIn } from './steps';

const SERVICE_NAME = 'Express wash';

async function clickLink(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name, exact: true }).click();
}

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function addSite(page: Page): Promise<void> {
  await clickLink(page, 'Sites');
  await clickLink(page, 'Add site');
  await page.getByLabel('Name').fill('Vilnius Central');
  await clickButton(page, 'Add site');
}

async function addOperator(page: Page): Promise<Credentials> {
  const credentials = { login: `ruta${generateDigits()}`, password: 'operator-password' };
  await clickLink(page, 'Staff');
  await clickLink(page, 'Add operator');
  await page.getByLabel('Full name').fill('Rūta Kazlauskė');
  await page.getByLabel('Email or username').fill(credentials.login);
  await page.getByLabel('Password').fill(credentials.password);
  await clickButton(page, 'Add operator');
  return credentials;
}

/** Returns the ticket's code as the page displays it. */
async function addCustomerWithTicket(page: Page): Promise<string> {
  await clickLink(page, 'Customers');
  await clickLink(page, 'Add customer');
  await page.getByLabel('Customer ID').fill('C-100482');
  await page.getByLabel('Issue an account code').uncheck();
  await clickButton(page, 'Add customer');
  await clickLink(page, 'Add service');
  await page.getByLabel(SERVICE_NAME).check();
  await page.getByLabel('Also issue a ticket').check();
  await clickButton(page, 'Add service');
  return page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
}

test('a new organisation issues, redeems and reverses its first ticket', async ({
  page,
  openApp,
}) => {
  const organisation = await Organisation.create();
  await signIn(page, await organisation.createAdministrator());
  await addSite(page);
  const credentials = await addOperator(page);
  await addService(page, SERVICE_NAME, 'Greitasis plovimas');
  const code = await addCustomerWithTicket(page);
  const app = await openApp();
  await app.signIn(credentials);

  await test.step('the app redeems the ticket, and the Overview counts it', async () => {
    await clickLink(page, 'Overview');
    await app.scanCode(code);
    await app.redeemService(SERVICE_NAME);
    await expect(page.getByRole('link', { name: 'Redeemed 1' })).toBeVisible();
    await app.getButton('Scan next').tap();
  });

  await test.step('after a reversal, My redemptions says Reversed', async () => {
    await clickLink(page, 'Reverse');
    await page.getByLabel('Reason').fill('The wash bay was out of order');
    await clickButton(page, 'Reverse redemption');
    await expect(page.getByRole('link', { name: 'Reversed 1' })).toBeVisible();
    await app.openTab('Redemptions');
    await expect(app.getText(/Express wash.*Reversed/)).toBeVisible();
  });

  await test.step('the ticket is valid again', async () => {
    await app.openTab('Scanner');
    await app.enterCode(code);
    await expect(app.getText('Valid')).toBeVisible();
    await app.getButton('Scan next').tap();
  });

  await test.step('a disabled operator is signed out at the next request', async () => {
    await clickLink(page, 'Staff');
    await clickButton(page, 'Disable');
    await clickButton(page, 'Disable account');
    await expect(page.getByText('can no longer sign in')).toBeVisible();
    await app.openTab('Redemptions');
    await expect(app.getText('Account disabled – contact your administrator')).toBeVisible();
  });
});
