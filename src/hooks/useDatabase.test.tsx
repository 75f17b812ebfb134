import { useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestDatabase } from '../../test/database';
import { DatabaseProvider } from './useDatabase';

const TOPIC = 'example';

/** Renders a query whose loads stay pending until the test calls their entry of `resolvers`. */
async function renderPendingQuery() {
  const database = await createTestDatabase();
  const resolvers = [];
  const queryFn = () => new Promise((resolve) => resolvers.push(resolve));
  const { result } = renderHook(() => useQuery({ queryKey: [TOPIC], queryFn }).data, {
    wrapper: ({ children }) => <DatabaseProvider database={database}>{children}</DatabaseProvider>,
  });
  const commitChange = () =>
    act(() => database.runTransaction(async (transaction) => transaction.markChanged(TOPIC)));
  return { result, resolvers, commitChange };
}

test('a load delivers its result although a change was committed meanwhile', async () => {
  const { result, resolvers, commitChange } = await renderPendingQuery();
  await commitChange();

  resolvers[0]('first');

  await waitFor(() => expect(result.current).toBe('first'));
});

test('changes committed during a load cause one more load', async () => {
  const { result, resolvers, commitChange } = await renderPendingQuery();
  await commitChange();
  await commitChange();

  await act(async () => resolvers[0]('first'));
  await act(async () => resolvers[1]('second'));

  await waitFor(() => expect(result.current).toBe('second'));
  expect(resolvers).toHaveLength(2);
});
