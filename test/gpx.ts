import { randomUUID } from 'node:crypto';

import type { Database } from '../src/db/database';
import { previewGpxFiles } from '../src/services/import/gpx/gpxPreview';
import { parseGpxFile } from '../src/services/import/gpx/parseGpxFile';

export function parseGpx(content: string | Buffer, fileName?: string) {
  return parseGpxFile(Buffer.from(content), { createId: randomUUID, fileName });
}

export async function previewGpx(database: Database, ...texts: string[]) {
  return previewGpxFiles(database, await Promise.all(texts.map((text) => parseGpx(text))));
}
