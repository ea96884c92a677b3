import type { Locale } from './types';

const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', lt: 'lt-LT' };

const DATE_FIELDS: Record<Locale, Intl.DateTimeFormatOptions> = {
  en: { day: 'numeric', month: 'short', year: 'numeric' },
  lt: { day: '2-digit', month: '2-digit', year: 'numeric' },
};

/** Every `timestamp` parameter is an ISO 8601 string with an offset. */
type DateFormatter = {
  formatSiteTime: (timestamp: string) => string;
  formatSiteDate: (timestamp: string) => string;
  /** Returns the site's current weekday and date. */
  formatToday: () => string;
  isToday: (timestamp: string) => boolean;
  /** Returns the first day of a validity period, in the organisation's time zone. */
  formatFirstDay: (timestamp: string) => string;
  /** Returns the last day included in a validity period, in the organisation's time zone. */
  formatLastDay: (timestamp: string) => string;
};

export function createDateFormatter(
  locale: Locale,
  siteTimeZone: string,
  organisationTimeZone: string,
): DateFormatter {
  const createFormat = (timeZone: string, fields: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], { ...fields, hourCycle: 'h23', timeZone });

  const siteTime = createFormat(siteTimeZone, { hour: '2-digit', minute: '2-digit' });
  const siteDate = createFormat(siteTimeZone, DATE_FIELDS[locale]);
  const siteDay = createFormat(siteTimeZone, { weekday: 'long', day: 'numeric', month: 'long' });
  const organisationDate = createFormat(organisationTimeZone, DATE_FIELDS[locale]);

  return {
    formatSiteTime: (timestamp) => siteTime.format(Date.parse(timestamp)),
    formatSiteDate: (timestamp) => siteDate.format(Date.parse(timestamp)),
    formatToday: () => capitalizeText(siteDay.format(Date.now())),
    isToday: (timestamp) => siteDate.format(Date.parse(timestamp)) === siteDate.format(Date.now()),
    formatFirstDay: (timestamp) => organisationDate.format(Date.parse(timestamp)),
    // A period that ends at midnight includes no part of the day that starts then.
    formatLastDay: (timestamp) => organisationDate.format(Date.parse(timestamp) - 1),
  };
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
