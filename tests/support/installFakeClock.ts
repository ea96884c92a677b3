// 14:32 in Vilnius, so that no test depends on the time of day.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T12:32:00Z') });
});
