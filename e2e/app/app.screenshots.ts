import { saveScreenshot } from '../support/screenshots';
import { APP_STATES, test } from './states';

const VARIANTS = [
  {
    name: 'en-light',
    locale: 'en-GB',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  {
    name: 'lt-dark',
    locale: 'lt-LT',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
] as const;

for (const { name, locale, colorScheme, viewport, insets } of VARIANTS) {
  test.describe(name, () => {
    test.use({ locale, colorScheme });

    for (const { title, state } of APP_STATES) {
      test(title, async ({ openApp, enterState }) => {
        const app = await openApp({ viewport });
        // Reserves the space of the status bar and the home indicator of a phone of this size.
        const devTools = await app.page.context().newCDPSession(app.page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

        await enterState(app, state);

        const fileName = title.toLowerCase().replace(/\W+/g, '-');
        await saveScreenshot(app.page, `app/${name}/${fileName}`);
      });
    }
  });
}
