// These steps select by field name and address, so that they work in both languages.

import { expect, type Page } from '@playwright/test';

import type { Administrator } from '../support/Organisation';
import { API_URL } from '../support/settings';

export type Language = 'en' | 'lt';

type SignInOptions = { language?: Language; serverUrl?: string; path?: string };

/** Signs in and opens `path`, which is relative to /back-office. */
export async function signIn(
  page: Page,
  { email, password }: Administrator,
  { language = 'en', serverUrl = API_URL, path = '/' }: SignInOptions = {},
): Promise<void> {
  const query = new URLSearchParams({ locale: language, next: `/back-office${path}` });
  await page.goto(`${serverUrl}/back-office/sign-in?${query}`);
  await submitForm(page, { login: email, password });
  await expect(page).toHaveURL(`${serverUrl}/back-office${path}`);
}

/** Opens `path`, which is relative to /back-office, on the server of the current page. */
export async function openPage(page: Page, path: string): Promise<void> {
  await page.goto(new URL(`/back-office${path}`, page.url()).href);
}

/** Clicks the first match of `selector`, and waits for the next page. */
export async function clickAndLoad(page: Page, selector: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).first().click()]);
}

/** Fills the fields that `values` names, and submits the page's first form. */
export async function submitForm(page: Page, values: Record<string, string> = {}): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name=${name}]`).fill(value);
  }
  await clickAndLoad(page, 'main form button:not([type=button])');
}

/** Adds a single-use service to the catalogue. */
export async function addService(page: Page, nameEn: string, nameLt: string): Promise<void> {
  await openPage(page, '/services/new');
  await submitForm(page, { name_en: nameEn, name_lt: nameLt });
}

/** Opens the page's first confirmation dialog. */
export async function openDialog(page: Page): Promise<void> {
  await page.locator('[data-opens-dialog]').first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
}
