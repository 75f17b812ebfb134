import { getSearchWords, normalizeSearchText } from '../../domain/search/normalize';

export interface CatalogGroup {
  title: string;
  items: { value: string; label: string }[];
}

/** Keeps the items whose label, value or group title contain every word of `query`. */
export function filterCatalog(groups: CatalogGroup[], query: string): CatalogGroup[] {
  const words = getSearchWords(query);
  return groups
    .map(({ title, items }) => ({
      title,
      items: items.filter(({ value, label }) => {
        const text = normalizeSearchText(`${label} ${value} ${title}`);
        return words.every((word) => text.includes(word));
      }),
    }))
    .filter(({ items }) => items.length > 0);
}

/** The first `count` distinct suggestions. If they lack `selected`, it replaces the last. */
export function getQuickValues<Value>(
  suggestions: Value[],
  selected: Value,
  count: number,
): Value[] {
  const values = [...new Set(suggestions)].slice(0, count);
  return values.includes(selected) ? values : [...values.slice(0, count - 1), selected];
}
