import { randomUUID } from 'node:crypto';

import type { Fix } from '../src/domain/recording/fix';
import { recordFixes, startRecording, stopRecording } from '../src/services/recording/recorder';
import { createFakeLocation } from './fakes/location';
import { createRouteFixture, toPosition } from './routeFixture';

export const DETAIL = { intervalS: 60, minMoveM: 200 };

/** Returns a fix for each step, a minute apart. A step is kilometres east, or [east, north]. */
export function buildFixes(steps: (number | [number, number])[], firstMinute = 1): Fix[] {
  const nowMs = Date.now();
  return steps.map((step, index) => ({
    ...(typeof step === 'number' ? toPosition(step) : toPosition(...step)),
    timestampMs: nowMs + (firstMinute + index) * 60_000,
    accuracyM: 10,
  }));
}

export async function createRecordingFixture(items: Parameters<typeof createRouteFixture>[0]) {
  const fixture = await createRouteFixture(items);
  const location = createFakeLocation();
  const context = { database: fixture.database, location, createId: randomUUID };
  await startRecording(context, fixture.tour, DETAIL);
  return { ...fixture, location, context };
}

/** Records `steps` into a tour of `items`, stops, and describes the stored route. */
export async function describeRecordedRoute(
  items: Parameters<typeof createRouteFixture>[0],
  steps: Parameters<typeof buildFixes>[0],
): Promise<(string | number)[]> {
  const { context, describeRoute } = await createRecordingFixture(items);
  await recordFixes(context, buildFixes(steps));
  await stopRecording(context);
  return describeRoute();
}
