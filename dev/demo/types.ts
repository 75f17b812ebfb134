import type { PlaceKind, Tour } from '../../src/domain/records';

export type Coordinates = [lat: number, lon: number];

/** The tour's day, counted from 1, and the place's local time: `3 14:10`. */
export type TourTime = `${number} ${number}:${number}`;

export interface DemoPlace {
  name: string;
  kind: PlaceKind;
  at: Coordinates;
  arrival?: TourTime;
  departure?: TourTime;
  symbol?: string;
  notes?: string;
  diary?: string;
  /** Points that the recorded path passes on the way to the next place. */
  via?: Coordinates[];
}

export interface DemoTour extends Pick<Tour, 'name' | 'type' | 'color' | 'tags' | 'notes'> {
  startDate: string;
  endDate: string;
  symbol?: string;
  isRecorded: boolean;
  places: DemoPlace[];
  diaryByDay: Record<number, string>;
}
