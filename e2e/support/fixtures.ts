import path from 'node:path';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';

import { createI18n } from '../../src/i18n/createI18n';
import { getLaunchOptions } from './chromium';
import { FakeCamera } from './FakeCamera';
import { Organisation, type Administrator, type Operator } from './Organisation';
import { PhoneApp } from './PhoneApp';
import { startReplicaServer, type ServerProcess } from './serverProcesses';
import { APP_URL, CACHE_DIRECTORY, getWorkerPorts } from './settings';
import { StaffApi } from './StaffApi';

type WorkerFixtures = {
  camera: FakeCamera;
  /** Shared by the tests of one worker. `Organisation.create()` gives an empty one. */
  organisation: Organisation;
  /** An administrator of `organisation`. */
  administrator: Administrator;
};

type TestFixtures = {
  /** A new operator, at a new site of `organisation`. */
  operator: Operator;
  /** A session of `operator` without a browser. */
  staffApi: StaffApi;
  /** Opens the app at Sign-in, in a browser context of its own. */
  openApp: (options?: BrowserContextOptions) => Promise<PhoneApp>;
  /** The app at Scanner, signed in as `operator`. */
  app: PhoneApp;
  /** A second server process on the same database. */
  replicaServer: ServerProcess;
};

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  permissions: ['camera'],
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  camera: [
    async ({}, provide, { parallelIndex }) => {
      const filePath = path.join(CACHE_DIRECTORY, `camera-${parallelIndex}.y4m`);
      await provide(await FakeCamera.create(filePath));
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, provide) => provide(getLaunchOptions(camera.filePath)),
    { scope: 'worker' },
  ],

  organisation: [async ({}, provide) => provide(await Organisation.create()), { scope: 'worker' }],

  administrator: [
    async ({ organisation }, provide) => provide(await organisation.createAdministrator()),
    { scope: 'worker' },
  ],

  operator: async ({ organisation }, provide) => provide(await organisation.createOperator()),

  staffApi: async ({ operator }, provide) => provide(await StaffApi.signIn(operator)),

  openApp: async ({ browser, camera, locale }, provide) => {
    const { t } = createI18n(locale?.startsWith('lt') ? 'lt' : 'en');
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await camera.hideCode();

    await provide(async (options) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
      contexts.push(context);
      collectErrors(context, errors);
      const page = await context.newPage();
      await page.goto(APP_URL);
      return new PhoneApp(page, t, camera);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'uncaught exceptions and requests to other hosts').toEqual([]);
  },

  app: async ({ openApp, operator }, provide) => {
    const app = await openApp();
    await app.signIn(operator);
    await provide(app);
  },

  replicaServer: async ({}, provide, { parallelIndex }) => {
    const server = await startReplicaServer(getWorkerPorts(parallelIndex).replica);
    await provide(server);
    await server.stop();
  },
});

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      errors.push(`Request to another host: ${request.url()}`);
    }
  });
}

export { expect };
