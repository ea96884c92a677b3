import { netInfoModule } from '../support/fakeNetwork';

test("disables netinfo's reachability requests", () => {
  jest.requireActual('../../src/components/useIsOffline');

  expect(netInfoModule.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
