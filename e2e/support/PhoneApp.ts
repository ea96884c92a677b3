import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Credentials } from '../../src/domain/types';
import type { FakeCamera, Symbology } from './FakeCamera';

const STABLE_FRAME_COUNT = 5;

/** The app's web build in one browser context. `t` translates to the device's language. */
export class PhoneApp {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly camera: FakeCamera,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getBusyButton(): Locator {
    return this.page.getByRole('button').and(this.page.locator('[aria-busy=true]'));
  }

  /** Screens below the current one stay mounted, so hidden matches are excluded. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getServiceCard(serviceName: string): Locator {
    return this.page.getByRole('button', { name: serviceName });
  }

  async submitCredentials({ login, password }: Credentials): Promise<void> {
    await this.page.getByLabel(this.t('signIn.login'), { exact: true }).fill(login);
    await this.page.getByLabel(this.t('signIn.password'), { exact: true }).fill(password);
    await this.getButton(this.t('signIn.submit')).tap();
  }

  /** Returns when Scanner is open and the session's first request has its response. */
  async signIn(credentials: Credentials): Promise<void> {
    await Promise.all([this.page.waitForResponse('**/me'), this.submitCredentials(credentials)]);
    await expect(this.getButton(this.t('common.enterCodeManually'))).toBeVisible();
  }

  async openTab(tab: 'Scanner' | 'Redemptions' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).tap();
  }

  /** Keeps `code` in the camera's view until Scan result opens. */
  async scanCode(code: string, symbology?: Symbology): Promise<void> {
    const resultTitle = this.getText(this.t('result.title'));
    await expect(resultTitle).toBeHidden();
    await this.camera.showCode(code, symbology);
    await expect(resultTitle).toBeVisible();
    await this.camera.hideCode();
  }

  async enterCode(code: string): Promise<void> {
    await this.getButton(this.t('common.enterCodeManually')).tap();
    await this.page.getByLabel(this.t('manualEntry.label')).fill(code);
    await this.getButton(this.t('manualEntry.submit')).tap();
  }

  async redeemService(serviceName: string): Promise<void> {
    await this.getServiceCard(serviceName).tap();
    await this.getButton(this.t('confirm.submit')).tap();
  }

  /** Waits for the first frame, and for the browser's decoder, which a phone has built in. */
  async waitForCamera(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA &&
        performance.getEntriesByType('resource').some(({ name }) => name.endsWith('.wasm')),
    );
  }

  async waitForCameraFrames(frameCount: number): Promise<void> {
    await this.page.locator('video').evaluate(async (video: HTMLVideoElement, count) => {
      for (let index = 0; index < count; index += 1) {
        await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      }
    }, frameCount);
  }

  async scrollToEnd(): Promise<void> {
    // A virtualised list grows as it measures its rows, so one scroll can stop short of the end.
    await expect
      .poll(async () => {
        await this.waitUntilStable();
        return this.page.locator('div').evaluateAll((elements) =>
          elements
            .filter((element) => getComputedStyle(element).overflowY === 'auto')
            .some((element) => {
              const previousOffset = element.scrollTop;
              element.scrollTop = element.scrollHeight;
              return element.scrollTop !== previousOffset;
            }),
        );
      })
      .toBe(false);
  }

  /** Waits for finite animations to end. A JavaScript one changes the DOM on each frame. */
  async waitUntilStable(): Promise<void> {
    await this.page.evaluate(async (requiredFrameCount) => {
      const isRunningAndFinite = (animation: Animation) =>
        animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;

      for (let frameCount = 0; frameCount < requiredFrameCount;) {
        const previousHtml = document.body.innerHTML;
        await new Promise(requestAnimationFrame);
        const hasChanged =
          document.body.innerHTML !== previousHtml ||
          document.getAnimations().some(isRunningAndFinite);
        frameCount = hasChanged ? 0 : frameCount + 1;
      }
    }, STABLE_FRAME_COUNT);
  }
}
