import { COFFEE, LAUNDRY, PREMIUM_WASH, VACUUM, WASH_CLUB } from '../../support/catalogue';
import { getDate } from '../../support/dates';
import type { Purchase } from '../support/AccountFactory';

export type Purchases = [Purchase, ...Purchase[]];

export const MIXED_PURCHASES: Purchases = [
  PREMIUM_WASH,
  { ...VACUUM, validUntil: getDate(170) },
  {
    kind: 'one_time',
    serviceName_en: 'Wax coating',
    serviceName_lt: 'Vaškavimas',
    totalUses: 2,
    usedCount: 2,
  },
  WASH_CLUB,
  { ...COFFEE, validFrom: getDate(-8), validUntil: getDate(170), usedCount: 8 },
  { ...LAUNDRY, isSuspended: true },
];

/** Both names have 60 characters. */
export const LONG_NAME_PURCHASE: Purchase = {
  kind: 'one_time',
  serviceName_en: 'Premium car wash with underbody rinse, hot wax and tyre care',
  serviceName_lt: 'Aukščiausios klasės mikroautobusų plovimas su ratų priežiūra',
  totalUses: 1000,
};
