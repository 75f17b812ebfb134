jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-localization', () => {
  const getLocales = () => [
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      measurementSystem: 'metric',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ];
  const getCalendars = () => [
    { uses24hourClock: true, timeZone: 'Europe/London', firstWeekday: 2 },
  ];
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
