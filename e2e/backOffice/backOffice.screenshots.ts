import { saveScreenshot } from '../support/screenshots';
import { VARIANTS } from './fixtures';
import { PAGE_STATES, test } from './states';

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const state of PAGE_STATES) {
      test(state.title, async ({ page, enterState }) => {
        await enterState(state);

        // A full-page screenshot draws the sticky navigation at the current scroll position.
        await page.evaluate(() => window.scrollTo(0, 0));
        await page.mouse.move(0, 0);
        const hasOverlay = await page.locator(':modal, :popover-open').isVisible();
        const fileName = state.title.toLowerCase().replace(/\W+/g, '-');
        await saveScreenshot(page, `back-office/${variantName}/${fileName}`, {
          fullPage: !hasOverlay,
        });
      });
    }
  });
}
