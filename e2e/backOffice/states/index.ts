import { Organisation, type Administrator } from '../../support/Organisation';
import { startSeededServer, type ServerProcess } from '../../support/serverProcesses';
import { getWorkerPorts } from '../../support/settings';
import { test as base } from '../fixtures';
import { signIn } from '../steps';
import { CUSTOMER_STATES } from './customerStates';
import { EMPTY_IMPORT_STATES, IMPORT_STATES } from './importStates';
import { EMPTY_STATES, ORGANISATION_STATES } from './organisationStates';
import type { PageState, PageStates } from './PageState';
import { REDEMPTION_STATES } from './redemptionStates';
import { STANDALONE_STATES } from './standaloneStates';
import { EMPTY_TICKET_STATES, TICKET_STATES } from './ticketStates';

type TitledState = PageState & { title: string; dataSet: 'seeded' | 'empty' };
type WorkerFixtures = { seededServer: ServerProcess; emptyAdministrator: Administrator };
type TestFixtures = { enterState: (state: TitledState) => Promise<void> };

const SEEDED_ADMINISTRATOR = { email: 'admin@example.com', password: 'tikra-dev-password' };

function listStates(dataSet: TitledState['dataSet'], states: PageStates): TitledState[] {
  return Object.entries(states).map(([title, state]) => ({ ...state, title, dataSet }));
}

/** Every page and state. The screenshots and the accessibility tests both go through it. */
export const PAGE_STATES = [
  ...listStates('seeded', REDEMPTION_STATES),
  ...listStates('seeded', CUSTOMER_STATES),
  ...listStates('seeded', TICKET_STATES),
  ...listStates('seeded', ORGANISATION_STATES),
  ...listStates('seeded', IMPORT_STATES),
  ...listStates('seeded', STANDALONE_STATES),
  ...listStates('empty', EMPTY_STATES),
  ...listStates('empty', EMPTY_TICKET_STATES),
  ...listStates('empty', EMPTY_IMPORT_STATES),
];

export const test = base.extend<TestFixtures, WorkerFixtures>({
  seededServer: [
    async ({}, provide, { parallelIndex }) => {
      const server = await startSeededServer(getWorkerPorts(parallelIndex).seeded);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  emptyAdministrator: [
    async ({}, provide) => provide(await (await Organisation.create()).createAdministrator()),
    { scope: 'worker' },
  ],

  enterState: ({ page, language, seededServer, emptyAdministrator }, provide) =>
    provide(async ({ dataSet, path, enter }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      if (dataSet === 'seeded') {
        await signIn(page, SEEDED_ADMINISTRATOR, { language, path, serverUrl: seededServer.url });
      } else {
        await signIn(page, emptyAdministrator, { language, path });
      }
      await enter?.(page, language);
    }),
});
