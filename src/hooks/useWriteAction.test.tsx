import { act, renderHook } from '@testing-library/react-native';

import { useWriteAction } from './useWriteAction';

function renderAction(write, runsOnce = false) {
  return renderHook(() => useWriteAction(write, { failureMessage: 'Failed', runsOnce })).result;
}

test('ignores a call while the write is pending', async () => {
  const write = jest.fn().mockResolvedValue(undefined);
  const action = renderAction(write);

  await act(() => Promise.all([action.current.run(), action.current.run()]));

  expect(write).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 2],
  [true, 1],
])('with runsOnce = %s, two calls in sequence write %d times', async (runsOnce, expectedCount) => {
  const write = jest.fn().mockResolvedValue(undefined);
  const action = renderAction(write, runsOnce);

  await act(() => action.current.run());
  await act(() => action.current.run());

  expect(write).toHaveBeenCalledTimes(expectedCount);
});

test('allows a retry after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const action = renderAction(jest.fn().mockRejectedValueOnce(new Error('disk full')), true);

  const outcomes = await act(async () => [await action.current.run(), await action.current.run()]);

  expect(outcomes).toEqual([false, true]);
});
