import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Credentials } from '../../src/domain/types';
import type { FakeCamera, Symbology } from './FakeCamera';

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

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitCredentials(credentials);
    await expect(this.getButton(this.t('common.enterCodeManually'))).toBeVisible();
  }

  async openTab(tab: 'Scanner' | 'Redemptions' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).tap();
  }

  /** Keeps `code` in the camera's view until Scan result opens. */
  async scanCode(code: string, symbology?: Symbology): Promise<void> {
    await this.camera.showCode(code, symbology);
    await expect(this.getText(this.t('result.title'))).toBeVisible();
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
}
