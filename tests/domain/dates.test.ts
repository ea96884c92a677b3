import { createDateFormatter } from '../../src/domain/dates';

const VILNIUS = 'Europe/Vilnius';
const LONDON = 'Europe/London';

test.each([
  ['2027-01-09T12:32:00Z', '14:32'],
  ['2027-07-09T12:32:00Z', '15:32'],
  ['2027-01-09T22:05:00Z', '00:05'],
])("formats %s as %s in the site's time zone", (timestamp, expectedTime) => {
  expect(createDateFormatter('en', VILNIUS, LONDON).formatSiteTime(timestamp)).toBe(expectedTime);
});

test.each([
  '2027-04-01T00:00:00+03:00',
  '2027-03-31T23:59:59.999999+03:00',
  '2027-03-31T00:30:00+03:00',
])("shows 31 March as the organisation's last day before %s", (timestamp) => {
  expect(createDateFormatter('en', LONDON, VILNIUS).formatLastDay(timestamp)).toBe('31 Mar 2027');
});

test("shows the first day in the organisation's time zone", () => {
  expect(createDateFormatter('lt', LONDON, VILNIUS).formatFirstDay('2027-03-31T21:00:00Z')).toBe(
    '2027-04-01',
  );
});

test.each([
  ['2027-10-30T20:59:59Z', false],
  ['2027-10-30T21:00:00Z', true],
  ['2027-10-31T21:59:59Z', true],
  ['2027-10-31T22:00:00Z', false],
])('isToday(%s) is %p on a 25-hour day', (timestamp, expectedResult) => {
  jest.setSystemTime(Date.parse('2027-10-31T10:00:00Z'));

  expect(createDateFormatter('en', VILNIUS, LONDON).isToday(timestamp)).toBe(expectedResult);
});

test('capitalises the Lithuanian heading of the day', () => {
  expect(createDateFormatter('lt', VILNIUS, VILNIUS).formatToday()).toBe(
    'Sausio 9 d., šeštadienis',
  );
});
