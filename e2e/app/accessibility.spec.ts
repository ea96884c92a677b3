import { expect } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import type { PhoneApp } from '../support/PhoneApp';
import { APP_STATES, test } from './states';

const BACKGROUND_COLORS = { light: 'rgb(242, 242, 247)', dark: 'rgb(20, 18, 16)' };

async function findViolations(app: PhoneApp, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await app.page.emulateMedia({ colorScheme });
  await expect(app.page.locator('body')).toHaveCSS(
    'background-color',
    BACKGROUND_COLORS[colorScheme],
  );
  await app.waitUntilStable();
  return findSeriousViolations(app.page);
}

test.describe('axe finds no serious violation in light or dark', () => {
  for (const { title, state } of APP_STATES) {
    test(title, async ({ openApp, enterState }) => {
      const app = await openApp({ reducedMotion: 'reduce' });

      await enterState(app, state);

      expect.soft(await findViolations(app, 'light')).toEqual([]);
      expect.soft(await findViolations(app, 'dark')).toEqual([]);
    });
  }
});
