import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLeg, buildPlace, buildPlaces, buildTour } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakes/device';
import { renderWithMap } from '../../../test/renderWithMap';
import { buildRoute } from '../../domain/route/route';
import { updateSettings } from '../../stores/settingsStore';
import { RouteMap } from './RouteMap';

const tour = buildTour();
const MUNICH = { name: 'Munich', lat: 48.1, lon: 11.6 };
const VENICE = { name: 'Venice', lat: 45.4, lon: 12.3 };
const places = buildPlaces(tour.id, [MUNICH, VENICE]);
const waypoints = buildLeg(tour.id, places[0].id, [
  { lat: 47.3, lon: 11.4 },
  { lat: 46.5, lon: 11.3, hidden: false },
]);
const legs = buildRoute(places, waypoints);
const ROME = { name: 'Rome', lat: 41.9, lon: 12.5 };
const longerLegs = buildRoute(places, buildLeg(tour.id, places[1].id, [ROME]));
const loopLegs = buildRoute(
  buildPlaces(tour.id, [MUNICH, VENICE, { ...MUNICH, name: 'Home' }]),
  [],
);

function renderRouteMap(props = {}) {
  return renderWithMap(<RouteMap tour={tour} legs={legs} {...props} />).map;
}

test("the line runs through hidden waypoints, in the tour's color and the chosen width", () => {
  updateSettings({ lineWidth: 7 });
  const [line] = renderRouteMap().getView().lines;
  expect(line).toMatchObject({ color: tour.color, width: 7 });
  expect(line.points).toContainEqual({ lat: 47.3, lon: 11.4 });
});

test.each([
  [false, 1],
  [true, 2],
])('showHidden: %s draws %d dots', (showHidden, dotCount) => {
  updateSettings({ showHidden });
  expect(renderRouteMap().getView().dots).toHaveLength(dotCount);
});

test.each([
  [false, 0],
  [true, 1],
])('showLabels: %s draws %d labels for a place', (showLabels, labelCount) => {
  updateSettings({ showLabels });
  renderRouteMap();
  expect(screen.queryAllByText('Munich', { includeHiddenElements: true })).toHaveLength(labelCount);
});

test('a marker press reports its place', () => {
  const onPlacePress = jest.fn();
  renderRouteMap({ onPlacePress });
  fireEvent.press(screen.getByRole('button', { name: 'Venice' }));
  expect(onPlacePress).toHaveBeenCalledWith(places[1]);
});

test('a long-press reports a position with six decimals', () => {
  const onLongPress = jest.fn();
  renderRouteMap({ onLongPress }).getView().onLongPress({ lat: 47.12345678, lon: 11.87654321 });
  expect(onLongPress.mock.lastCall[0]).toEqual({ lat: 47.123457, lon: 11.876543 });
});

test("the end of a loop is reachable while the loop's start is selected", () => {
  const onPlacePress = jest.fn();
  renderRouteMap({ legs: loopLegs, selectedPlaceId: loopLegs[1].place.id, onPlacePress });
  fireEvent.press(screen.getByRole('button', { name: 'Munich' }));
  fireEvent.press(screen.getByText('Home'));
  expect(onPlacePress).toHaveBeenCalledWith(loopLegs[3].place);
});

test('the camera follows a route that grows', () => {
  const map = renderRouteMap();
  const { zoom } = map.getView().camera;
  screen.rerender(<RouteMap tour={tour} legs={longerLegs} />);
  expect(map.getView().camera.zoom).toBeLessThan(zoom);
});

test('the camera stays where a gesture left it when the route grows', () => {
  const map = renderRouteMap();
  const { camera } = map.getView();
  act(() => map.getView().onCameraMoveStart(true));
  screen.rerender(<RouteMap tour={tour} legs={longerLegs} />);
  expect(map.getView().camera).toEqual(camera);
});

test('a place added out of view is brought into view after a gesture', () => {
  const map = renderRouteMap();
  act(() => map.getView().onCameraMoveStart(true));
  const rome = buildPlace({ ...ROME, order: 2 });
  screen.rerender(<RouteMap tour={tour} legs={buildRoute([...places, rome], [])} />);
  expect(map.getView().camera.center.lat).toBeCloseTo(45.1, 1);
});

test('a build without a Maps key explains itself', () => {
  const device = createFakeDevice();
  device.map.isAvailable = false;
  renderWithMap(<RouteMap tour={tour} legs={legs} />, device);
  expect(screen.getByText(/without a Google Maps key/)).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});
