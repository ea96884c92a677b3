/** The fake API and the dev server's seed data hold the same codes. */
export const SAMPLE_CODES = {
  account: '7K3M9Q2XH4TB',
  ticket: '5T8W2N6RJ9CD',
  lastUse: '0036000291452',
  notYetValid: '9F4P7D2MK6XA',
  usedTicket: '4771234567893',
  expiredTicket: '3H6V8B4YE2QS',
  expiredAccount: '8C2G5Z7UW3NP',
  revoked: '6R9J3A5KT7MV',
  otherOrganisation: '2W7E4S9HB5ZG',
};
