import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import MapView from 'react-native-maps';

import { phoneMap } from './map';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { ios: true, android: false } } },
}));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MockMapView extends Component {
    render() {
      return createElement('MapView', { ...this.props, testID: 'native-map' });
    }
  }
  Object.assign(MockMapView.prototype, {
    setCamera: jest.fn(),
    animateCamera: jest.fn(),
    getCamera: jest.fn(async () => ({ center: { latitude: 1, longitude: 2 }, zoom: 9 })),
    takeSnapshot: jest.fn(async () => 'AAAA'),
  });
  return {
    __esModule: true,
    default: MockMapView,
    PROVIDER_GOOGLE: 'google',
    Marker: 'Marker',
    Polyline: 'Polyline',
    Circle: 'Circle',
  };
});

const SIZE = { width: 390, height: 844 };
const CAMERA = { center: { lat: 48, lon: 11 }, zoom: 7 };
const coordinate = { latitude: 48, longitude: 11 };
const marker = {
  id: 'place',
  position: CAMERA.center,
  content: <View />,
  contentKey: 'default',
  size: { width: 100, height: 60 },
  anchor: { x: 50, y: 24 },
};

function createElement(props) {
  return (
    <phoneMap.MapView
      mapStyle="standard"
      padding={{ top: 100, bottom: 300 }}
      getInitialCamera={() => CAMERA}
      {...props}
    />
  );
}

function renderMap(props = {}) {
  const ref = createRef();
  render(createElement({ ref, ...props }));
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  return ref;
}

function getNativeProps() {
  return screen.getByTestId('native-map').props;
}

function emitEvent(name, ...values) {
  return act(async () => getNativeProps()[name](...values));
}

beforeEach(() => jest.useFakeTimers());

test("isAvailable follows the platform's own key", () => {
  expect(phoneMap.isAvailable).toBe(process.env.EXPO_OS === 'ios');
});

test('the map uses Google and a complete initial camera', () => {
  renderMap();
  expect(getNativeProps()).toMatchObject({
    provider: 'google',
    initialCamera: { center: coordinate, zoom: 7, heading: 0, pitch: 0 },
  });
});

test('mapPadding is withheld until the map is ready', async () => {
  renderMap();
  expect(getNativeProps().mapPadding).toBeUndefined();
  await emitEvent('onMapReady');
  expect(getNativeProps().mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
});

test('a camera command from before the map was ready is applied', async () => {
  renderMap().current.animateCamera({ ...CAMERA, zoom: 12 });
  await emitEvent('onMapReady');
  expect(MapView.prototype.setCamera.mock.lastCall[0].zoom).toBe(12);
});

test('an animation that new padding cancelled is resumed', async () => {
  const ref = renderMap();
  await emitEvent('onMapReady');
  screen.rerender(createElement({ ref, padding: { top: 100, bottom: 120 } }));
  ref.current.animateCamera({ ...CAMERA, zoom: 13 });
  await emitEvent('onRegionChangeComplete');
  MapView.prototype.animateCamera.mockClear();
  act(() => jest.advanceTimersByTime(100));
  expect(MapView.prototype.animateCamera.mock.lastCall[0].zoom).toBe(13);
});

test('the camera is reported when it comes to rest', async () => {
  const onCameraIdle = jest.fn();
  renderMap({ onCameraIdle });
  await emitEvent('onMapReady');
  await emitEvent('onRegionChangeComplete');
  expect(onCameraIdle).toHaveBeenLastCalledWith({ center: { lat: 1, lon: 2 }, zoom: 9 }, SIZE);
});

test('a line gets a casing, and longitudes within ±180°', () => {
  const points = [
    { lat: 35, lon: 140 },
    { lat: 21, lon: 202 },
  ];
  renderMap({ lines: [{ id: 'line', points, color: 'red', width: 4, zIndex: 1 }] });
  const coordinates = [{ longitude: 140 }, { longitude: -158 }];
  expect(screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props)).toMatchObject([
    { coordinates, strokeWidth: 7, zIndex: 2 },
    { coordinates, strokeWidth: 4, zIndex: 3, strokeColor: 'red' },
  ]);
});

test('a marker stops tracking its view once it is drawn', () => {
  renderMap({ markers: [marker] });
  act(() => jest.advanceTimersByTime(500));
  expect(screen.UNSAFE_getByType('Marker').props.tracksViewChanges).toBe(false);
});

test('a marker is drawn again when its contentKey changes', () => {
  renderMap({ markers: [marker] });
  act(() => jest.advanceTimersByTime(500));
  screen.rerender(createElement({ markers: [{ ...marker, contentKey: 'selected' }] }));
  expect(screen.UNSAFE_getByType('Marker').props.tracksViewChanges).toBe(true);
});

test('a marker press is not also a map press', async () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  await emitEvent('onPress', { nativeEvent: { action: 'marker-press', coordinate } });
  expect(onPress).not.toHaveBeenCalled();
});

test("a point of interest's name is reported on one line", async () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  await emitEvent('onPoiClick', { nativeEvent: { name: 'Deutsches\nMuseum', coordinate } });
  expect(onPress).toHaveBeenCalledWith(CAMERA.center, 'Deutsches Museum');
});

test('a snapshot is a data URI and writes no file', async () => {
  expect(await renderMap().current.takeSnapshot()).toBe('data:image/jpeg;base64,AAAA');
  expect(MapView.prototype.takeSnapshot.mock.lastCall[0].result).toBe('base64');
});
