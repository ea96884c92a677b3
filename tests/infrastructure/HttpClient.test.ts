import { AxiosError } from 'axios';

import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { SAMPLE_CODES } from '../../dev/sampleCodes';
import { ACTIVE_OPERATOR } from '../../dev/testLogins';
import { getErrorCode } from '../../src/domain/errors';
import { createServices } from '../../src/infrastructure/createServices';

async function createSignedInClient() {
  const api = new FakeApi();
  const storage = createMemoryStorage();
  const { entitlements, session } = api.createServices(storage);
  const sessionEndListener = jest.fn();
  session.setSessionEndListener(sessionEndListener);
  await session.signIn(ACTIVE_OPERATOR);

  /** Resolves with the lookup's outcome or its error code. */
  const sendLookup = () =>
    entitlements.lookup(SAMPLE_CODES.account).then(({ outcome }) => outcome, getErrorCode);

  return { api, storage, session, sessionEndListener, sendLookup };
}

async function createClientWithExpiredToken() {
  const client = await createSignedInClient();
  client.api.backend.accessTokens.clear();
  return client;
}

describe('error mapping', () => {
  test.each([AxiosError.ERR_NETWORK, AxiosError.ECONNABORTED])(
    'maps %s to NETWORK',
    async (axiosCode) => {
      const { session } = createServices(createMemoryStorage(), {
        adapter: () => Promise.reject(new AxiosError('No response', axiosCode)),
      });

      await expect(session.signIn(ACTIVE_OPERATOR)).rejects.toMatchObject({ code: 'NETWORK' });
    },
  );

  test.each([
    { status: 200, data: '<html>Wi-Fi login</html>', expectedCode: 'NETWORK' },
    { status: 200, data: { portal: true }, expectedCode: 'NETWORK' },
    { status: 401, data: '<html>Proxy login</html>', expectedCode: 'NETWORK' },
    { status: 502, data: '<html>Bad Gateway</html>', expectedCode: 'SERVICE_UNAVAILABLE' },
    { status: 409, data: { errorCode: 'CONFLICT', message: 'Conflict' }, expectedCode: 'CONFLICT' },
  ])('maps status $status with $data to $expectedCode', async ({ expectedCode, ...response }) => {
    const { api, sendLookup } = await createSignedInClient();
    api.replaceNextResponse('GET /lookup', response);

    expect(await sendLookup()).toBe(expectedCode);
  });
});

describe('timeout', () => {
  test.each([
    { latencyMs: 9_999, expectedResult: 'VALID' },
    { latencyMs: 10_001, expectedResult: 'NETWORK' },
  ])(
    'gives $expectedResult for a latency of $latencyMs ms',
    async ({ latencyMs, expectedResult }) => {
      const { api, sendLookup } = await createSignedInClient();
      api.latencyMs = latencyMs;
      const result = sendLookup();

      await jest.advanceTimersByTimeAsync(latencyMs);

      expect(await result).toBe(expectedResult);
    },
  );

  test('covers the request, the refresh and the retry together', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();
    api.latencyMs = 4_000;
    const result = sendLookup();

    await jest.advanceTimersByTimeAsync(12_000);

    expect(await result).toBe('NETWORK');
  });

  test('sends no retry when the refresh completes after the deadline', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();
    api.latencyMs = 6_000;
    void sendLookup();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(api.countRequests('GET /lookup')).toBe(1);
  });
});

describe('token refresh', () => {
  test('makes one refresh for five concurrent 401 responses', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();

    const results = await Promise.all(Array.from({ length: 5 }, sendLookup));

    expect(results).toEqual(Array(5).fill('VALID'));
    expect(api.countRequests('POST /auth/refresh')).toBe(1);
  });

  test('makes no second refresh for a 401 that arrives after the first', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();
    const releaseResponse = api.delayNextResponse('GET /lookup');
    const delayedResult = sendLookup();
    await sendLookup();

    releaseResponse();

    expect(await delayedResult).toBe('VALID');
    expect(api.countRequests('POST /auth/refresh')).toBe(1);
  });

  test('reports NETWORK when the refresh response is lost', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();
    api.dropNextResponse('POST /auth/refresh');

    expect(await sendLookup()).toBe('NETWORK');
  });

  test('keeps the session when the refresh response is lost', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();
    api.dropNextResponse('POST /auth/refresh');
    await sendLookup();

    expect(await sendLookup()).toBe('VALID');
  });

  test('keeps the session when the refresh gets a 503', async () => {
    const { api, sendLookup } = await createClientWithExpiredToken();
    api.refuseNextRequest('POST /auth/refresh', 'SERVICE_UNAVAILABLE');
    await sendLookup();

    expect(await sendLookup()).toBe('VALID');
  });

  test.each(['INVALID_TOKEN', 'NOT_AUTHORISED', 'ACCOUNT_DISABLED'] as const)(
    'ends the session when the refresh is refused with %s',
    async (errorCode) => {
      const { api, storage, sessionEndListener, sendLookup } = await createClientWithExpiredToken();
      api.refuseNextRequest('POST /auth/refresh', errorCode);

      await sendLookup();

      expect(sessionEndListener).toHaveBeenCalledWith(errorCode);
      expect(await storage.getItem('session.refreshToken')).toBeNull();
    },
  );

  test('ends the session when a 401 survives the refresh', async () => {
    const { api, sessionEndListener, sendLookup } = await createSignedInClient();
    api.refuseNextRequest('GET /lookup', 'INVALID_TOKEN');
    api.refuseNextRequest('GET /lookup', 'INVALID_TOKEN');

    await sendLookup();

    expect(sessionEndListener).toHaveBeenCalledWith('INVALID_TOKEN');
  });
});

describe('sign-out with a request in flight', () => {
  test('discards the response', async () => {
    const { api, session, sendLookup } = await createSignedInClient();
    const releaseResponse = api.delayNextResponse('GET /lookup');
    const result = sendLookup();
    await session.signOut();

    releaseResponse();

    expect(await result).toBe('CANCELLED');
  });

  test('does not store the tokens of a late refresh', async () => {
    const { api, storage, session, sendLookup } = await createClientWithExpiredToken();
    const releaseRefresh = api.delayNextResponse('POST /auth/refresh');
    const result = sendLookup();
    await jest.advanceTimersByTimeAsync(0);
    await session.signOut();

    releaseRefresh();
    await result;

    expect(await storage.getItem('session.token')).toBeNull();
  });

  test("does not end the next operator's session", async () => {
    const { api, session, sessionEndListener, sendLookup } = await createClientWithExpiredToken();
    const releaseResponse = api.delayNextResponse('GET /lookup');
    const result = sendLookup();
    await session.signOut();
    await session.signIn(ACTIVE_OPERATOR);

    releaseResponse();
    await result;

    expect(sessionEndListener).not.toHaveBeenCalled();
  });
});
