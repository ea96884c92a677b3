import type { EntitlementValues } from './Organisation';

export const PREMIUM_WASH = {
  kind: 'one_time',
  serviceName_en: 'Premium car wash',
  serviceName_lt: 'Aukščiausios klasės plovimas',
  totalUses: 3,
} satisfies EntitlementValues;

export const EXPRESS_WASH = {
  kind: 'one_time',
  serviceName_en: 'Express wash',
  serviceName_lt: 'Greitasis plovimas',
  totalUses: 1,
} satisfies EntitlementValues;

export const VACUUM = {
  kind: 'one_time',
  serviceName_en: 'Vacuum, 10 minutes',
  serviceName_lt: 'Siurbimas, 10 minučių',
  totalUses: 5,
} satisfies EntitlementValues;

export const WASH_CLUB = {
  kind: 'subscription',
  serviceName_en: 'Wash Club',
  serviceName_lt: 'Plovyklos abonementas',
  periodInterval: 'month',
} satisfies EntitlementValues;

export const COFFEE = {
  kind: 'subscription',
  serviceName_en: 'Coffee Monthly',
  serviceName_lt: 'Kavos abonementas',
  periodInterval: 'month',
  periodUses: 20,
} satisfies EntitlementValues;

export const LAUNDRY = {
  kind: 'subscription',
  serviceName_en: 'Laundry Plus',
  serviceName_lt: 'Skalbyklos abonementas',
  periodInterval: 'month',
  periodUses: 8,
} satisfies EntitlementValues;
