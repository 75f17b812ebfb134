import { getCalendars, getLocales } from 'expo-localization';

/** Creating an Intl formatter crosses into native code on Hermes, so each is created once. */
function cacheByOptions<Options, Formatter>(
  createFormatter: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const cache = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = cache.get(key) ?? createFormatter(options);
    cache.set(key, formatter);
    return formatter;
  };
}

export const getNumberFormatter = cacheByOptions(
  (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(getLocales()[0].languageTag, options),
);

function getClockOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return {};
  return uses24hourClock ? { hourCycle: 'h23', hour: '2-digit' } : { hourCycle: 'h12' };
}

export const getDateFormatter = cacheByOptions(
  (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(getLocales()[0].languageTag, {
      ...options,
      ...(options.hour && getClockOptions()),
    }),
);
