import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

const mockStores = new Set<StoreApi<unknown>>();

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createTrackedStore(initializer: unknown) {
    const store = zustand.create(initializer);
    mockStores.add(store);
    return store;
  }
  return {
    ...zustand,
    create: (initializer?: unknown) =>
      initializer ? createTrackedStore(initializer) : createTrackedStore,
  };
});

beforeEach(async () => {
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});
