import { findSeriousViolations } from '../support/accessibility';
import { expect, VARIANTS } from './fixtures';
import { PAGE_STATES, test } from './states';

const PHONE_VIEWPORT = VARIANTS['lt-dark'].viewport;

// Lithuanian has the longer texts.
test.use({ locale: 'lt-LT' });

test.describe('is accessible on a light desktop and a dark phone', () => {
  for (const state of PAGE_STATES) {
    test(state.title, async ({ page, enterState }) => {
      await enterState(state);
      expect.soft(await findSeriousViolations(page)).toEqual([]);

      await page.setViewportSize(PHONE_VIEWPORT);
      await page.emulateMedia({ colorScheme: 'dark' });

      expect.soft(await findSeriousViolations(page)).toEqual([]);
      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', PHONE_VIEWPORT.width);
    });
  }
});
