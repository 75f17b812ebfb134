import type { PlaceKind, TourType } from '../domain/records';
import type { IconName } from './icons';
import { SYMBOL_GROUPS } from './symbolGroups';

const DEFAULT_SYMBOL: IconName = 'map-marker';

const SYMBOL_LABELS = new Map(SYMBOL_GROUPS.flatMap(({ labels }) => Object.entries(labels)));

/** A symbol outside the catalogue, such as one from an imported file, draws as the default. */
export function getSymbolIcon(symbol: string): IconName {
  return SYMBOL_LABELS.has(symbol) ? (symbol as IconName) : DEFAULT_SYMBOL;
}

export function getSymbolLabel(symbol: string): string {
  return SYMBOL_LABELS.get(symbol) ?? symbol;
}

interface CategoryInfo {
  label: string;
  /** Also the default symbol of a record in this category. */
  icon: IconName;
}

export const TOUR_TYPE_INFO: Record<TourType, CategoryInfo> = {
  car: { label: 'Car', icon: 'car' },
  hike: { label: 'Hike', icon: 'hiking' },
  bike: { label: 'Bike', icon: 'bike' },
  train: { label: 'Train', icon: 'train' },
  flight: { label: 'Flight', icon: 'airplane' },
  boat: { label: 'Boat', icon: 'sail-boat' },
  other: { label: 'Other', icon: 'compass' },
};

export const PLACE_KIND_INFO: Record<PlaceKind, CategoryInfo> = {
  overnight: { label: 'Overnight', icon: 'bed' },
  sight: { label: 'Sight', icon: 'camera' },
  restaurant: { label: 'Restaurant', icon: 'silverware-fork-knife' },
  fuel: { label: 'Fuel', icon: 'gas-station' },
  start: { label: 'Start', icon: 'flag' },
  end: { label: 'End', icon: 'flag-checkered' },
  stop: { label: 'Stop', icon: 'map-marker' },
  other: { label: 'Other', icon: 'star' },
};

export const SUGGESTED_SYMBOLS: IconName[] = [
  'image-filter-hdr',
  'tent',
  'pine-tree',
  'castle',
  'beach',
  'city',
];
