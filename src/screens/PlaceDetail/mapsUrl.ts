import type { PlatformOSType } from 'react-native';

import { stringifyCoordinate } from '../../domain/geo/coordinateText';
import type { Place } from '../../domain/records';

/** Returns the link that shows a labelled pin in the phone's maps app. */
export function getMapsUrl({ lat, lon, name }: Place, platform: PlatformOSType): string {
  const position = `${stringifyCoordinate(lat)},${stringifyCoordinate(lon)}`;
  if (platform === 'android') {
    // A geo: URI encloses the label in parentheses, so the label can have none.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return `geo:${position}?q=${position}(${label})`;
  }
  return `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(name)}`;
}
