import type * as CountryCoder from '@rapideditor/country-coder';

import type { LatLon } from '../geo/coordinates';

interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** By Wikidata id: areas that country-coder assigns by who controls them, unlike ISO 3166. */
const CODE_OVERRIDES: Record<string, string> = {
  Q7835: 'UA', // Crimea
  Q23681: 'CY', // Northern Cyprus
  Q37362: 'CY', // Akrotiri and Dhekelia
};

/** For the countries that country-coder calls by their formal names. */
const SHORT_NAMES: Record<string, string> = {
  CN: 'China',
  CY: 'Cyprus',
  DK: 'Denmark',
  FM: 'Micronesia',
  GG: 'Guernsey',
  IE: 'Ireland',
  JE: 'Jersey',
  NL: 'Netherlands',
  US: 'United States',
};

/** Greenland and Hong Kong have codes of their own; the Canary Islands count as Spain. */
function getCountryCode(region: CountryCoder.RegionFeatureProperties): string | undefined {
  const isCountry = region.isoStatus === 'official' || region.level === 'country';
  return CODE_OVERRIDES[region.wikidata] ?? (isCountry ? region.iso1A2 : undefined);
}

/** The borders include coastal waters, so a harbour has a country and the open sea has none. */
export function findCountry({ lat, lon }: LatLon): Country | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading indexes all borders.
  const countryCoder: typeof CountryCoder = require('@rapideditor/country-coder');
  // A polygon excludes its eastern edge. The regions are ordered from smallest to largest.
  const regions = countryCoder.featuresContaining([lon === 180 ? -180 : lon, lat]);
  const code = regions.map((region) => getCountryCode(region.properties)).find(Boolean);
  if (!code) return null;
  return { code, name: SHORT_NAMES[code] ?? countryCoder.feature(code)?.properties.nameEn ?? code };
}

export function getFlagEmoji(countryCode: string): string {
  const regionalIndicatorOffset = 0x1f1e6 - 'A'.charCodeAt(0);
  return String.fromCodePoint(
    ...Array.from(countryCode, (letter) => letter.charCodeAt(0) + regionalIndicatorOffset),
  );
}
