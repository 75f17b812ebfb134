import { useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { createId } from '../../device/createId';
import { useDatabase } from '../../hooks/useDatabase';
import { useLongTask, type LongTask } from '../../hooks/useLongTask';
import { ImportError } from '../../services/import/ImportError';
import type { ImportPreview } from '../../services/import/importPreview';
import { loadImportPreview, type ImportSource } from '../../services/import/importSource';

export interface LoadedImport {
  source: Pick<ImportSource, 'kind' | 'title'>;
  preview: ImportPreview;
}

interface ImportLoader extends Omit<LongTask, 'run'> {
  /** `getSource` resolves to null if the user cancels the picker. Never rejects. */
  load(getSource: () => Promise<ImportSource | null>): Promise<void>;
  loaded: LoadedImport | null;
  errorMessage: string | null;
  reset(): void;
}

function describeError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  console.warn('Reading an import failed', error);
  return 'The file couldn’t be read. If it is stored online, download it first, then try again.';
}

/** Reads and checks a source, and builds its preview. It writes nothing. */
export function useImportLoader(): ImportLoader {
  const database = useDatabase();
  const { run, ...task } = useLongTask();
  const [loaded, setLoaded] = useState<LoadedImport | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reset(): void {
    setLoaded(null);
    setErrorMessage(null);
  }

  async function load(getSource: () => Promise<ImportSource | null>): Promise<void> {
    const result = await run(async (options) => {
      const source = await getSource();
      if (!source) return;
      reset();
      const preview = await loadImportPreview(database, source, { ...options, createId });
      setLoaded({ source: { kind: source.kind, title: source.title }, preview });
    });
    if (result.status !== 'failed') return;
    playHaptic('error');
    setErrorMessage(describeError(result.error));
  }

  return { ...task, load, loaded, errorMessage, reset };
}
