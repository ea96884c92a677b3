import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from './settings';

/** Writes `screenshots/<name>.png`. `name` can include directories. */
export async function saveScreenshot(
  page: Page,
  name: string,
  { fullPage = false } = {},
): Promise<void> {
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`);
  await page.screenshot({ path: filePath, animations: 'disabled', fullPage });
}
