import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp } from '../../test/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

// React Native destroys the native views of a subtree with `display: none` on iOS.
test('a covered screen keeps its native views under reduced motion', async () => {
  await renderApp({ route: 'TourEdit' });

  const coveredButton = screen.getByLabelText('Settings', { includeHiddenElements: true });

  const displayValues = listAncestors(coveredButton).map(
    ({ props }) => StyleSheet.flatten(props.style)?.display,
  );
  expect(displayValues).not.toContain('none');
});
