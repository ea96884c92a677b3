import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { FakeApi } from '../dev/fakeApi/FakeApi';
import { createMemoryStorage } from '../dev/memoryStorage';
import { SAMPLE_CODES } from '../dev/sampleCodes';
import { ACTIVE_OPERATOR, DISABLED_OPERATOR } from '../dev/testLogins';
import { getErrorCode } from '../src/domain/errors';
import type {
  Entitlement,
  LookupOutcome,
  LookupResponse,
  RedemptionResponse,
} from '../src/domain/types';
import { createServices } from '../src/infrastructure/createServices';
import type { Services } from '../src/services/Services';
import { startSeededServer } from './support/serverProcesses';
import { getWorkerPorts } from './support/settings';

/** Runs `scenario` on the fake and on the server, asserts equal results, and returns the result. */
type CompareApis = <Result>(scenario: (services: Services) => Promise<Result>) => Promise<Result>;

const test = base.extend<object, { compareApis: CompareApis }>({
  compareApis: [
    async ({}, provide, { parallelIndex }) => {
      const server = await startSeededServer(getWorkerPorts(parallelIndex).seeded);
      const fakeServices = new FakeApi().createServices();
      const serverServices = createServices(createMemoryStorage(), {
        baseURL: server.url,
        proxy: false,
      });

      await provide(async (scenario) => {
        await fakeServices.session.signIn(ACTIVE_OPERATOR);
        await serverServices.session.signIn(ACTIVE_OPERATOR);
        const serverResult = await scenario(serverServices);
        expect<unknown>(await scenario(fakeServices)).toEqual(serverResult);
        return serverResult;
      });
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

// The tests share one seeded server. Lookups run first, and each redemption test has its own service.
test.describe.configure({ mode: 'default' });

// The summaries omit ids and timestamps, which differ between the fake and the server.
function summarizeEntitlement(entitlement: Entitlement) {
  const { id, customerId, validFrom, validUntil, periodStart, periodEnd, lastRedemption, ...rest } =
    entitlement;
  return rest;
}

function summarizeLookup(response: LookupResponse) {
  return {
    ...response,
    customer: response.customer?.label,
    entitlements: response.entitlements.map(summarizeEntitlement),
    usedAt: response.usedAt !== null,
    expiresAt: response.expiresAt !== null,
    ticketEntitlementId: response.ticketEntitlementId !== null,
  };
}

function summarizeRedemption(response: RedemptionResponse) {
  return { ...response, entitlement: summarizeEntitlement(response.entitlement) };
}

async function redeemService(services: Services, code: string, name: string, id = randomUUID()) {
  const { entitlements } = await services.entitlements.lookup(code);
  const entitlement = entitlements.find(({ serviceName_en }) => serviceName_en === name);
  return services.entitlements.redeem(id, entitlement!.id);
}

test('the active operator signs in at the same site', async ({ compareApis }) => {
  const result = await compareApis(async ({ session }) => {
    const { displayName, site, organisation } = await session.signIn(ACTIVE_OPERATOR);
    return { displayName, siteName: site.name, organisation: { ...organisation, id: null } };
  });

  expect(result.siteName).toBe('Vilnius Central');
});

for (const [credentials, expectedCode] of [
  [DISABLED_OPERATOR, 'ACCOUNT_DISABLED'],
  [{ ...ACTIVE_OPERATOR, password: 'wrong-password' }, 'WRONG_CREDENTIALS'],
  [{ ...DISABLED_OPERATOR, password: 'wrong-password' }, 'WRONG_CREDENTIALS'],
] as const) {
  test(`sign-in of ${credentials.login} is refused with ${expectedCode}`, async ({
    compareApis,
  }) => {
    const errorCode = await compareApis(({ session }) =>
      session.signIn(credentials).catch(getErrorCode),
    );

    expect(errorCode).toBe(expectedCode);
  });
}

const CODES = { ...SAMPLE_CODES, unknown: 'X9F2K77QA1' };

const LOOKUP_CASES: [keyof typeof CODES, LookupOutcome][] = [
  ['account', 'VALID'],
  ['ticket', 'VALID'],
  ['lastUse', 'VALID'],
  ['notYetValid', 'VALID'],
  ['usedTicket', 'ALREADY_USED'],
  ['expiredTicket', 'EXPIRED'],
  ['expiredAccount', 'EXPIRED'],
  ['revoked', 'UNRECOGNISED'],
  ['otherOrganisation', 'UNRECOGNISED'],
  ['unknown', 'UNRECOGNISED'],
];

for (const [codeName, expectedOutcome] of LOOKUP_CASES) {
  test(`a lookup of the ${codeName} code gives ${expectedOutcome}`, async ({ compareApis }) => {
    const result = await compareApis(({ entitlements }) =>
      entitlements.lookup(CODES[codeName]).then(summarizeLookup),
    );

    expect(result.outcome).toBe(expectedOutcome);
  });
}

for (const [code, serviceName, errorCode, remainingUses] of [
  [CODES.account, 'Premium car wash', null, 1],
  [CODES.account, 'Coffee Monthly', null, 11],
  [CODES.account, 'Wash Club', null, null],
  [CODES.account, 'Laundry Plus', 'SUSPENDED', 8],
  [CODES.notYetValid, 'Premium car wash', 'NOT_YET_VALID', 3],
] as const) {
  test(`a redemption of ${serviceName} gives ${errorCode ?? 'ok'}`, async ({ compareApis }) => {
    const result = await compareApis((services) =>
      redeemService(services, code, serviceName).then(summarizeRedemption),
    );

    expect(result).toMatchObject({ errorCode, entitlement: { remainingUses } });
  });
}

test('a repeated redemption id returns the original result', async ({ compareApis }) => {
  const result = await compareApis(async (services) => {
    const id = randomUUID();
    const { entitlement } = await redeemService(services, CODES.account, 'Vacuum, 10 minutes', id);
    return services.entitlements.redeem(id, entitlement.id).then(summarizeRedemption);
  });

  expect(result).toMatchObject({ result: 'ok', entitlement: { usedCount: 1 } });
});

for (const [code, serviceName, errorCode] of [
  [CODES.lastUse, 'Premium car wash', 'EXHAUSTED'],
  [CODES.ticket, 'Express wash', 'ALREADY_USED'],
] as const) {
  test(`a redemption after the last use of ${serviceName} gives ${errorCode}`, async ({
    compareApis,
  }) => {
    const result = await compareApis(async (services) => {
      const { entitlement } = await redeemService(services, code, serviceName);
      return services.entitlements.redeem(randomUUID(), entitlement.id).then(summarizeRedemption);
    });

    expect(result).toMatchObject({ result: 'rejected', errorCode });
  });
}
