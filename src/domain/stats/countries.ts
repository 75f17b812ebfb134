import type { RegionFeatureProperties } from '@rapideditor/country-coder';

import type { LatLon } from '../geo/coordinates';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

type CountryLookup = (position: LatLon) => Country | null;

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
function getCountryCode(region: RegionFeatureProperties): string | undefined {
  const isCountry = region.isoStatus === 'official' || region.level === 'country';
  return CODE_OVERRIDES[region.wikidata] ?? (isCountry ? region.iso1A2 : undefined);
}

/**
 * Loads the borders, which take too long to index at launch. They include coastal waters, so a
 * harbour or an islet has a country, and the open sea has none.
 */
export async function loadCountryLookup(): Promise<CountryLookup> {
  const { feature, featuresContaining } = await import('@rapideditor/country-coder');
  return ({ lat, lon }) => {
    // A polygon excludes its eastern edge. The regions are ordered from smallest to largest.
    const regions = featuresContaining([lon === 180 ? -180 : lon, lat]);
    const code = regions.map((region) => getCountryCode(region.properties)).find(Boolean);
    if (!code) return null;
    return { code, name: SHORT_NAMES[code] ?? feature(code)?.properties.nameEn ?? code };
  };
}

export function getFlagEmoji(countryCode: string): string {
  const regionalIndicatorOffset = 0x1f1e6 - 'A'.charCodeAt(0);
  return String.fromCodePoint(
    ...Array.from(countryCode, (letter) => letter.charCodeAt(0) + regionalIndicatorOffset),
  );
}
