import type { Page } from '@playwright/test';

import { clickAndLoad, openPage } from './steps';

export const PRIMARY_BUTTON = 'main .button-primary';

export async function chooseFile(page: Page, name: string, lines: string[]): Promise<void> {
  await openPage(page, '/imports');
  const buffer = Buffer.from(lines.join('\n'));
  await page.locator('[name=file]').setInputFiles({ name, mimeType: 'text/csv', buffer });
}

export async function uploadFile(page: Page, name: string, lines: string[]): Promise<void> {
  await chooseFile(page, name, lines);
  await clickAndLoad(page, PRIMARY_BUTTON);
}

/** After a 204 response the browser stays on the page, as it does while a request is pending. */
export async function submitWithoutLeaving(page: Page): Promise<void> {
  await page.route(/\/(imports|confirm)$/, (route) => route.fulfill({ status: 204 }));
  await page.locator(PRIMARY_BUTTON).click();
}
