import { renderHook } from '@testing-library/react-native';

import { buildPlace } from '../../../test/factories';
import { usePlaceScrolling } from './usePlaceScrolling';

test.each([
  [5, true],
  [500, false],
])('a scroll to the last of %i places has animated: %s', (placeCount, animated) => {
  const items = Array.from({ length: placeCount }, (_, index) => ({ place: buildPlace(), index }));
  const { result, rerender } = renderHook(
    (selection) => usePlaceScrolling(items, selection, (index) => index),
    { initialProps: null },
  );
  const scrollToOffset = jest.fn();
  result.current.listRef.current = { scrollToOffset };

  rerender({ placeId: items.at(-1).place.id, source: 'map' });

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: placeCount - 1, animated });
});
