import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { DeviceContext } from '../src/hooks/useDevice';
import { createFakeDevice } from './fakes/device';

// An icon that has to load its font sets state after the test's render.
beforeAll(() => MaterialCommunityIcons.loadFont());

/** Renders one map component on fake devices, without the navigator or a database. */
export function renderWithMap(element: ReactElement, device = createFakeDevice()) {
  function DeviceProvider({ children }: { children: ReactNode }) {
    return <DeviceContext value={device}>{children}</DeviceContext>;
  }
  render(element, { wrapper: DeviceProvider });
  return device;
}
