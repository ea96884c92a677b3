const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The zone of every test organisation and site. In the last hour of the day in Vilnius it is London
 * instead, so that "today" does not change during a test.
 */
export const TIME_ZONE = formatTime(new Date(), 'Europe/Vilnius').startsWith('23')
  ? 'Europe/London'
  : 'Europe/Vilnius';

/** Returns the ISO 8601 date that is `dayOffset` days after today in `TIME_ZONE`. */
export function getDate(dayOffset: number): string {
  const today = new Date().toLocaleDateString('lt-LT', { timeZone: TIME_ZONE });
  return new Date(Date.parse(today) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

export function formatTime(timestamp: Date | string, timeZone: string = TIME_ZONE): string {
  return new Date(timestamp).toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone });
}
