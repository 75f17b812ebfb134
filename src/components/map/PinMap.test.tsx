import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlaces, buildTour } from '../../../test/factories';
import { renderWithMap } from '../../../test/renderWithMap';
import { buildRoute } from '../../domain/route/route';
import { PinMap } from './PinMap';

const MUNICH = { lat: 48.137, lon: 11.575 };
const VENICE = { lat: 45.44, lon: 12.316 };
const props = {
  tour: buildTour(),
  legs: buildRoute([], []),
  color: '#EF4444',
  symbol: 'tent',
  onPositionChange: jest.fn(),
};

test('a drag reports the rounded position', () => {
  const { map } = renderWithMap(<PinMap {...props} position={MUNICH} />);
  act(() => map.getView().markers[0].onDragEnd({ lat: 48.12345678, lon: 11.5 }));
  expect(props.onPositionChange).toHaveBeenLastCalledWith({ lat: 48.123457, lon: 11.5 }, null);
});

test('a press on a point of interest reports its name', () => {
  const { map } = renderWithMap(<PinMap {...props} position={null} />);
  act(() => map.getView().onPress(MUNICH, 'Marienplatz'));
  expect(props.onPositionChange).toHaveBeenLastCalledWith(MUNICH, 'Marienplatz');
});

test('the camera follows a position that is set from outside', () => {
  const { map } = renderWithMap(<PinMap {...props} position={MUNICH} />);
  screen.rerender(<PinMap {...props} position={VENICE} />);
  expect(map.getView().camera.center).toEqual(VENICE);
});

test('the camera stays when the pin is moved on the map', () => {
  const { map } = renderWithMap(<PinMap {...props} position={MUNICH} />);
  const nearbyPosition = { lat: 48.15, lon: 11.6 };
  act(() => map.getView().onPress(nearbyPosition, null));
  screen.rerender(<PinMap {...props} position={nearbyPosition} />);
  expect(map.getView().camera.center).toEqual(MUNICH);
});

test('the camera stays when the pin is removed for the next place', () => {
  const { map } = renderWithMap(<PinMap {...props} position={null} />);
  screen.rerender(<PinMap {...props} position={VENICE} />);
  screen.rerender(<PinMap {...props} position={null} />);
  expect(map.getView().camera.center).toEqual(VENICE);
});

test('a press on another place of the tour reports its position and name', () => {
  const legs = buildRoute(buildPlaces(props.tour.id, [{ ...MUNICH, name: 'Munich' }]), []);
  renderWithMap(<PinMap {...props} legs={legs} position={null} />);
  fireEvent.press(screen.getByLabelText('Munich'));
  expect(props.onPositionChange).toHaveBeenLastCalledWith(MUNICH, 'Munich');
});

test('the edited place has no marker besides the pin', () => {
  const places = buildPlaces(props.tour.id, [MUNICH]);
  const { map } = renderWithMap(
    <PinMap {...props} legs={buildRoute(places, [])} placeId={places[0]?.id} position={MUNICH} />,
  );
  expect(map.getView().markers).toMatchObject([{ id: 'pin' }]);
});
