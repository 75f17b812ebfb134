export const MAP_STYLES = ['standard', 'satellite', 'hybrid'] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export const MAP_STYLE_LABELS: Record<MapStyle, string> = {
  standard: 'Standard',
  satellite: 'Satellite',
  hybrid: 'Hybrid',
};

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export type TourSort = `${'date' | 'name' | 'distance' | 'places'}-${'asc' | 'desc'}`;

export const TOUR_SORT_LABELS: Record<TourSort, string> = {
  'date-desc': 'Newest first',
  'date-asc': 'Oldest first',
  'name-asc': 'Name, A to Z',
  'name-desc': 'Name, Z to A',
  'distance-desc': 'Longest first',
  'distance-asc': 'Shortest first',
  'places-desc': 'Most places',
  'places-asc': 'Fewest places',
};

export const LINE_WIDTHS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Device-only: never synced and never exported. */
export interface DeviceSettings {
  mapStyle: MapStyle;
  lineWidth: number;
  showHidden: boolean;
  unit: DistanceUnit;
  defaultSort: TourSort;
  showLabels: boolean;
  photoRadiusM: number;
  photoWindowH: number;
  waypointIntervalS: number;
  waypointMinMoveM: number;
  syncEnabled: boolean;
  includesDiaryInShare: boolean;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  mapStyle: 'standard',
  lineWidth: 4,
  showHidden: false,
  unit: 'km',
  defaultSort: 'date-desc',
  showLabels: true,
  photoRadiusM: 500,
  photoWindowH: 12,
  waypointIntervalS: 60,
  waypointMinMoveM: 200,
  syncEnabled: false,
  includesDiaryInShare: true,
};
