import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { clearFilter } from '../../stores/filterStore';

/** Compact, so that it stays near the top of a list, where an open keyboard does not cover it. */
export function NoMatchesState() {
  return (
    <EmptyState
      isCompact
      icon="magnify"
      title="No tours match"
      message="Try other words or fewer filters."
    >
      <Button label="Clear filter" variant="secondary" onPress={clearFilter} />
    </EmptyState>
  );
}
