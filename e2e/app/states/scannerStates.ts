import { abortRequest, ignoreRequest, interceptRequests } from '../support/network';
import type { AppStates } from './AppState';
import { showRecordedNotice } from './steps';

const CODE = '7K3M9Q2XH4TB';

export const scannerStates: AppStates = {
  ready: async ({ app, operator }) => {
    await app.signIn(operator);
    await app.waitForCamera();
  },

  'torch on and a long site name': async ({ app, t, organisation }) => {
    const site = await organisation.createSite('Vilnius, Savanorių prospektas 247, north entrance');
    await app.signIn(await organisation.createOperator({ siteId: site.id }));
    await app.waitForCamera();
    await app.page.getByLabel(t('scanner.torch')).tap();
  },

  'looking up': async ({ app, t, operator, camera }) => {
    await app.signIn(operator);
    await interceptRequests(app.page, '/lookup', ignoreRequest);
    await camera.showCode(CODE);
    await app.getText(t('scanner.status.loading')).waitFor();
  },

  'lookup failed': async ({ app, t, operator, camera }) => {
    await app.signIn(operator);
    await interceptRequests(app.page, '/lookup', abortRequest);
    await camera.showCode(CODE);
    await app.getButton(t('common.retry')).waitFor();
    await camera.hideCode();
  },

  offline: async ({ app, t, operator }) => {
    await app.signIn(operator);
    await app.waitForCamera();
    await app.page.context().setOffline(true);
    await app.getText(t('scanner.offlineTitle')).waitFor();
  },

  'no camera permission': async ({ app, t, operator }) => {
    await app.page.context().clearPermissions();
    await app.signIn(operator);
    await app.getText(t('scanner.permissionTitle')).waitFor();
  },

  'camera failed': async ({ app, t, operator }) => {
    await app.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Device in use', 'NotReadableError'));
    });
    await app.signIn(operator);
    await app.getText(t('scanner.cameraFailedTitle')).waitFor();
  },

  'recorded redemption notice': async (context) => {
    const { app, t } = context;
    await showRecordedNotice(context);
    await app.getButton(t('result.scanNext')).tap();
    await app.waitForCamera();
  },
};
