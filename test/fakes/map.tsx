import { useEffectEvent, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapDevice, MapViewProps } from '../../src/device/map';
import type { Camera } from '../../src/domain/map/viewport';

const SIZE = { width: 390, height: 844 };
export const SNAPSHOT_URI = 'data:image/jpeg;base64,c25hcHNob3Q=';

export interface FakeMap extends MapDevice {
  /** The props and camera of the topmost mounted map. Call its handlers inside `act`. */
  getView(): MapViewProps & { camera: Camera; setCamera(camera: Camera): void };
  takeSnapshot: jest.Mock<Promise<string>, []>;
}

/** A map of 390×844 points whose camera moves at once and whose markers are buttons. */
export function createFakeMap(): FakeMap {
  const views = new Map<object, ReturnType<FakeMap['getView']>>();
  const takeSnapshot = jest.fn(async () => SNAPSHOT_URI);

  function MapView({ ref, ...props }: MapViewProps) {
    const [viewKey] = useState({});
    const [camera, setCamera] = useState(() => props.getInitialCamera(SIZE));
    useImperativeHandle(ref, () => ({ animateCamera: setCamera, takeSnapshot }));

    const reportCamera = useEffectEvent(() => props.onCameraIdle?.(camera, SIZE));
    useLayoutEffect(() => reportCamera(), [camera]);
    useLayoutEffect(() => {
      views.set(viewKey, { ...props, camera, setCamera });
    }, [viewKey, props, camera]);
    useLayoutEffect(() => () => void views.delete(viewKey), [viewKey]);

    return (
      <View testID="map">
        {props.markers?.map((marker) => (
          <Pressable
            key={marker.id}
            testID="map-marker"
            role="button"
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
    );
  }

  function getView() {
    const view = [...views.values()].at(-1);
    if (!view) throw new Error('getView was called while no MapView is mounted.');
    return view;
  }

  return { isAvailable: true, MapView, getView, takeSnapshot };
}
