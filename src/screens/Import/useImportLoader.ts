import { useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { createId } from '../../device/createId';
import { useDatabase } from '../../hooks/useDatabase';
import { useLongTask, type LongTask } from '../../hooks/useLongTask';
import { describeReadError } from '../../services/import/ImportError';
import type { ImportSource } from '../../services/import/importSource';
import {
  loadPreview,
  type ExportPreview,
  type GpxPreview,
} from '../../services/import/loadPreview';

type LoadedImport = ExportPreview | GpxPreview;

interface ImportLoader extends Omit<LongTask, 'run'> {
  /** `getSources` resolves to an empty list if the user cancels the picker. Never rejects. */
  load(getSources: () => Promise<ImportSource[]>): Promise<void>;
  loaded: LoadedImport | null;
  errorMessage: string | null;
  reset(): void;
}

/** Reads and checks sources, and builds their preview. It writes nothing. */
export function useImportLoader(): ImportLoader {
  const database = useDatabase();
  const { run, ...task } = useLongTask();
  const [loaded, setLoaded] = useState<LoadedImport | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reset(): void {
    setLoaded(null);
    setErrorMessage(null);
  }

  async function load(getSources: () => Promise<ImportSource[]>): Promise<void> {
    const result = await run(async (options) => {
      const sources = await getSources();
      if (sources.length === 0) return;
      reset();
      setLoaded(await loadPreview(database, sources, { ...options, createId }));
    });
    if (result.status !== 'failed') return;
    playHaptic('error');
    setErrorMessage(describeReadError(result.error));
  }

  return { ...task, load, loaded, errorMessage, reset };
}
