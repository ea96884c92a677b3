import type { CodeKind, Entitlement, Operator } from '../../src/domain/types';
import { SAMPLE_CODES } from '../sampleCodes';

type CodeRecord = {
  customerId: string;
  kind: CodeKind;
  status: 'active' | 'used' | 'expired' | 'revoked';
  entitlementId?: string;
  expiresAt?: string;
  usedAt?: string;
  usedSite?: string;
};

const DAY_MS = 86_400_000;
const VALIDITY_DAYS = 80;

export function getTimestamp(daysFromNow = 0): string {
  return new Date(Date.now() + daysFromNow * DAY_MS).toISOString();
}

export function createOperator(): Operator {
  return {
    id: 'operator-1',
    authUid: 'auth-1',
    displayName: 'Rūta Kazlauskė',
    organisationId: 'organisation-1',
    siteId: 'site-1',
    active: true,
    locale: 'en',
    site: { id: 'site-1', name: 'Vilnius Central', timezone: 'Europe/Vilnius' },
    organisation: {
      id: 'organisation-1',
      name: 'Baltic Self-Service',
      timezone: 'Europe/Vilnius',
      supportPhone: '+370 600 00000',
      supportEmail: 'support@example.com',
    },
  };
}

type Service = Pick<Entitlement, 'kind' | 'serviceName_en' | 'serviceName_lt'> & {
  useLimit: number | null;
};

function defineService(
  kind: Service['kind'],
  en: string,
  lt: string,
  useLimit: number | null,
): Service {
  return { kind, serviceName_en: en, serviceName_lt: lt, useLimit };
}

const PREMIUM_WASH = defineService(
  'one_time',
  'Premium car wash',
  'Aukščiausios klasės plovimas',
  3,
);
const EXPRESS_WASH = defineService('one_time', 'Express wash', 'Greitasis plovimas', 1);
const VACUUM = defineService('one_time', 'Vacuum, 10 minutes', 'Siurbimas, 10 minučių', 5);
const WAX = defineService('one_time', 'Wax coating', 'Vaškavimas', 2);
const WASH_CLUB = defineService('subscription', 'Wash Club', 'Plovyklos abonementas', null);
const COFFEE = defineService('subscription', 'Coffee Monthly', 'Kavos abonementas', 20);
const LAUNDRY = defineService('subscription', 'Laundry Plus', 'Skalbyklos abonementas', 8);

function createEntitlement(
  { useLimit, ...service }: Service,
  fields: Pick<Entitlement, 'id' | 'customerId'> & Partial<Entitlement>,
): Entitlement {
  const {
    usedCount = 0,
    validFrom = getTimestamp(-10),
    validUntil = getTimestamp(VALIDITY_DAYS),
  } = fields;
  const isSubscription = service.kind === 'subscription';
  return {
    ...service,
    totalUses: isSubscription ? null : useLimit,
    usedCount,
    validFrom,
    validUntil,
    periodUses: isSubscription ? useLimit : null,
    periodInterval: isSubscription ? 'month' : null,
    periodStart: validFrom,
    periodEnd: isSubscription ? getTimestamp(20) : validUntil,
    periodUsed: usedCount,
    status: 'active',
    remainingUses: useLimit === null ? null : useLimit - usedCount,
    rejectionCode: null,
    lastRedemption: null,
    ...fields,
  };
}

/** Listed in the order of a lookup response. */
export function createEntitlements(): Entitlement[] {
  return [
    createEntitlement(PREMIUM_WASH, { id: 'premium-wash', customerId: '482', usedCount: 1 }),
    createEntitlement(VACUUM, { id: 'vacuum', customerId: '482', validUntil: getTimestamp(170) }),
    createEntitlement(WASH_CLUB, { id: 'wash-club', customerId: '482' }),
    createEntitlement(COFFEE, { id: 'coffee', customerId: '482', usedCount: 8 }),
    createEntitlement(WAX, {
      id: 'wax',
      customerId: '482',
      usedCount: 2,
      status: 'exhausted',
      rejectionCode: 'ALREADY_USED',
    }),
    createEntitlement(LAUNDRY, {
      id: 'laundry',
      customerId: '482',
      status: 'suspended',
      rejectionCode: 'SUSPENDED',
    }),
    createEntitlement(EXPRESS_WASH, { id: 'express-wash', customerId: '107' }),
    createEntitlement(PREMIUM_WASH, { id: 'last-wash', customerId: '254', usedCount: 2 }),
    createEntitlement(PREMIUM_WASH, {
      id: 'future-wash',
      customerId: '936',
      validFrom: getTimestamp(7),
      rejectionCode: 'NOT_YET_VALID',
    }),
  ];
}

/** Another organisation's code is absent, because the API treats it as unknown. */
export function createCodes(): Map<string, CodeRecord> {
  const account = { kind: 'account', status: 'active' } as const;
  const ticket = { ...account, kind: 'ticket', expiresAt: getTimestamp(VALIDITY_DAYS) } as const;
  const expired = { status: 'expired', expiresAt: getTimestamp(-1) } as const;
  const used = { status: 'used', usedAt: getTimestamp(-1), usedSite: 'Kaunas North' } as const;

  return new Map<string, CodeRecord>([
    [SAMPLE_CODES.account, { ...account, customerId: '482' }],
    [SAMPLE_CODES.lastUse, { ...account, customerId: '254' }],
    [SAMPLE_CODES.notYetValid, { ...account, customerId: '936' }],
    [SAMPLE_CODES.revoked, { ...account, customerId: '482', status: 'revoked' }],
    [SAMPLE_CODES.expiredAccount, { ...account, ...expired, customerId: '611' }],
    [SAMPLE_CODES.ticket, { ...ticket, customerId: '107', entitlementId: 'express-wash' }],
    [SAMPLE_CODES.usedTicket, { ...ticket, ...used, customerId: '482', entitlementId: 'wax' }],
    [SAMPLE_CODES.expiredTicket, { ...ticket, ...expired, customerId: '611' }],
  ]);
}
