import { useState } from 'react';

import type { TourSort } from '../../config/settings';
import { useSettingsStore } from '../../stores/settingsStore';

/** Starts from the default sort in Settings, and returns to it whenever that setting changes. */
export function useTourSort(): [TourSort, (sort: TourSort) => void] {
  const defaultSort = useSettingsStore((settings) => settings.defaultSort);
  const [sort, setSort] = useState(defaultSort);
  const [appliedDefaultSort, setAppliedDefaultSort] = useState(defaultSort);
  if (appliedDefaultSort !== defaultSort) {
    setAppliedDefaultSort(defaultSort);
    setSort(defaultSort);
  }
  return [sort, setSort];
}
