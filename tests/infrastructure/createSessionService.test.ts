import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { ACTIVE_OPERATOR } from '../../dev/testLogins';

async function createSignedInService() {
  const api = new FakeApi();
  const storedItems = new Map();
  const { session } = api.createServices(createMemoryStorage(storedItems));
  await session.signIn(ACTIVE_OPERATOR);
  return { api, storedItems, session };
}

test('stores no password', async () => {
  const { storedItems } = await createSignedInService();

  expect([...storedItems.values()].join()).not.toContain(ACTIVE_OPERATOR.password);
});

test('loads the stored operator without a request', async () => {
  const { api, storedItems } = await createSignedInService();
  api.isReachable = false;

  const operator = await api.createServices(createMemoryStorage(storedItems)).session.loadSession();

  expect(operator).toEqual(api.backend.operator);
});

test('ends the session on the server at sign-out', async () => {
  const { api, session } = await createSignedInService();

  await session.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.backend.refreshTokens.size).toBe(0);
});

test('clears the stored session without waiting for the server', async () => {
  const { api, storedItems, session } = await createSignedInService();
  api.delayNextResponse('POST /auth/sign-out');

  await session.signOut();

  expect(storedItems.size).toBe(0);
});

test('keeps a usable session when the storage write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const setItem = () => Promise.reject(new Error('Could not encrypt the value'));
  const { session } = new FakeApi().createServices({ ...createMemoryStorage(), setItem });

  await session.signIn(ACTIVE_OPERATOR);

  await expect(session.fetchOperator()).resolves.toMatchObject({ displayName: 'Rūta Kazlauskė' });
});
