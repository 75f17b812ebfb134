import type { Place } from '../records';

type OrderedPlace = Pick<Place, 'id' | 'order'>;

/** Raises each value as little as needed to exceed the one before it. */
export function makeIncreasing(orders: number[]): number[] {
  let previous = -Infinity;
  return orders.map((order) => {
    previous = Math.max(order, previous + 1);
    return previous;
  });
}

function getChangedOrders(places: readonly OrderedPlace[], orders: number[]): OrderedPlace[] {
  return places.flatMap(({ id, order }, index) => {
    const nextOrder = orders[index] ?? order;
    return nextOrder === order ? [] : { id, order: nextOrder };
  });
}

/**
 * Returns the `order` changes that store `places` in the given sequence. The values in use are
 * reassigned, so that few records change and a deleted place keeps its gap.
 */
export function getReorderChanges(places: readonly OrderedPlace[]): OrderedPlace[] {
  const orders = places.map((place) => place.order).sort((left, right) => left - right);
  return getChangedOrders(places, makeIncreasing(orders));
}

/** Returns the `order` of a place inserted at `index`, and the changes to the places after it. */
export function getInsertChanges(
  places: readonly OrderedPlace[],
  index: number,
): { order: number; changes: OrderedPlace[] } {
  const previous = places[index - 1];
  const order = previous ? previous.order + 1 : Math.min(0, places[0]?.order ?? 0);
  const laterPlaces = places.slice(index);
  const laterOrders = makeIncreasing([order, ...laterPlaces.map((place) => place.order)]).slice(1);
  return { order, changes: getChangedOrders(laterPlaces, laterOrders) };
}
