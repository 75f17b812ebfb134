import type { Connection } from '../../db/database';
import { getPhaseOptions, type TaskOptions } from '../progress';
import { previewGpxFiles } from './gpx/gpxPreview';
import type { GpxTour } from './gpx/gpxTour';
import type { GpxFile } from './gpx/parseGpxFile';
import { MAX_POINT_COUNT } from './gpx/readGpx';
import { describeReadError, ImportError } from './ImportError';
import { previewImport, type ImportPreview } from './importPreview';
import type { ImportSource } from './importSource';
import { isGpxFile, parseImportFile } from './parseImportFile';

const PARSE_SHARE = 0.8;

export interface ExportPreview {
  format: 'json';
  source: Pick<ImportSource, 'kind' | 'title'>;
  preview: ImportPreview;
}

export interface FileFailure {
  fileName: string;
  message: string;
}

export interface GpxPreview {
  format: 'gpx';
  fileNames: string[];
  tours: GpxTour[];
  failures: FileFailure[];
}

type LoadOptions = TaskOptions & { createId: () => string };

export function describeFailures(failures: readonly FileFailure[]): string {
  return failures.map(({ fileName, message }) => `${fileName}: ${message}`).join('\n\n');
}

/** Covers the progress of one of `count` sources. Its bytes are released when this returns. */
async function parseSource(
  source: ImportSource,
  index: number,
  count: number,
  options: LoadOptions,
) {
  const share = PARSE_SHARE / count;
  const phaseOptions = getPhaseOptions(options, index * share, (index + 1) * share);
  const { createId } = options;
  return parseImportFile(await source.readBytes(), {
    ...phaseOptions,
    createId,
    fileName: source.title,
  });
}

async function loadSource(
  connection: Connection,
  source: ImportSource,
  options: LoadOptions,
): Promise<ExportPreview | GpxPreview> {
  const { kind, title } = source;
  const file = await parseSource(source, 0, 1, options);
  const previewOptions = getPhaseOptions(options, PARSE_SHARE, 1);
  if (isGpxFile(file)) {
    const tours = await previewGpxFiles(connection, [file], previewOptions);
    return { format: 'gpx', fileNames: [title], tours, failures: [] };
  }
  const preview = await previewImport(connection, file, previewOptions);
  return { format: 'json', source: { kind, title }, preview };
}

/** A file that cannot be read is listed with its cause, and the others go on. */
async function loadBatch(
  connection: Connection,
  sources: readonly ImportSource[],
  options: LoadOptions,
): Promise<GpxPreview> {
  const files: GpxFile[] = [];
  const fileNames: string[] = [];
  const failures: FileFailure[] = [];
  let pointCount = 0;
  for (const [index, source] of sources.entries()) {
    options.onProgress?.((PARSE_SHARE * index) / sources.length);
    try {
      if (pointCount >= MAX_POINT_COUNT) {
        throw new ImportError('These files hold too many points for one import. Import it next.');
      }
      const file = await parseSource(source, index, sources.length, options);
      if (!isGpxFile(file))
        throw new ImportError('This is a Wendlog export. Import it on its own.');
      files.push(file);
      fileNames.push(source.title);
      pointCount += file.places.length + file.waypoints.length;
    } catch (error) {
      if (options.signal?.aborted) throw error;
      failures.push({ fileName: source.title, message: describeReadError(error) });
    }
  }
  if (files.length === 0) throw new ImportError(describeFailures(failures));
  const tours = await previewGpxFiles(connection, files, getPhaseOptions(options, PARSE_SHARE, 1));
  return { format: 'gpx', fileNames, tours, failures };
}

/** Reads one source of any format, or several GPX files in the order of their names. */
export async function loadPreview(
  connection: Connection,
  sources: readonly ImportSource[],
  options: LoadOptions,
): Promise<ExportPreview | GpxPreview> {
  try {
    if (sources.length === 1) return await loadSource(connection, sources[0]!, options);
    const { compare } = new Intl.Collator(undefined, { numeric: true });
    const sortedSources = [...sources].sort((left, right) => compare(left.title, right.title));
    return await loadBatch(connection, sortedSources, options);
  } finally {
    sources.forEach((source) => source.dispose?.());
  }
}
