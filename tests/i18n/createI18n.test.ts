import { createI18n } from '../../src/i18n/createI18n';

test('runs without the built-in Intl.PluralRules', () => {
  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
});

test.each([
  [0, 'Liko 0 kartų'],
  [1, 'Liko 1 kartas'],
  [2, 'Liko 2 kartai'],
  [10, 'Liko 10 kartų'],
  [11, 'Liko 11 kartų'],
  [21, 'Liko 21 kartas'],
])('selects the Lithuanian plural for %i', (count, expectedText) => {
  expect(createI18n('lt').t('entitlement.remaining', { count })).toBe(expectedText);
});

test.each(['Wash & <Dry>', '$t(common.back)', '{{time}}', '$& $1'])(
  'inserts the service name %p unchanged',
  (service) => {
    const text = createI18n('en').t('recordedNotice.title', {
      service,
      label: '•••482',
      time: '14:32',
    });

    expect(text).toBe(`${service} for Client •••482 was redeemed at 14:32.`);
  },
);
