import { useState } from 'react';

import { createId } from '../../device/createId';
import type { RecordPatches } from '../../domain/changes';
import type { LatLon } from '../../domain/geo/coordinates';
import type { Waypoint } from '../../domain/records';
import { useDatabase } from '../../hooks/useDatabase';
import { useWriteAction } from '../../hooks/useWriteAction';
import { applyPatches } from '../../services/edits';
import { addWaypoint, deleteWaypoints, moveWaypoint } from '../../services/waypoints';

interface PathEdits {
  add: (position: LatLon) => void;
  move: (waypoint: Waypoint, position: LatLon) => void;
  remove: (waypoints: readonly Waypoint[]) => void;
  undo: () => void;
  canUndo: boolean;
}

/** Every edit is saved at once, and can be undone in reverse order while the screen is open. */
export function usePathEdits(tourId: string): PathEdits {
  const database = useDatabase();
  const [undoStack, setUndoStack] = useState<RecordPatches[]>([]);

  const edit = useWriteAction(
    async (write: () => Promise<RecordPatches>) => {
      const undoPatches = await write();
      setUndoStack((stack) => [...stack, undoPatches]);
    },
    { failureMessage: 'Couldn’t change the path.' },
  );
  const undo = useWriteAction(
    async () => {
      await applyPatches(database, undoStack.at(-1) ?? {});
      setUndoStack((stack) => stack.slice(0, -1));
    },
    { failureMessage: 'Couldn’t undo that.' },
  );

  return {
    add: (position) => edit.run(() => addWaypoint(database, { id: createId(), tourId }, position)),
    move: ({ id }, position) => edit.run(() => moveWaypoint(database, id, position)),
    remove: (waypoints) =>
      edit.run(() =>
        deleteWaypoints(
          database,
          waypoints.map(({ id }) => id),
        ),
      ),
    undo: undo.run,
    canUndo: undoStack.length > 0,
  };
}
