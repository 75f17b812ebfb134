import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { deflate, inflate } from 'pako';

import { countRecords, MAX_FILE_BYTES, sumCounts } from '../domain/exportFormat';
import { FORMAT_VERSION, type ExportFile, type RecordSet } from '../domain/records';

const MAX_PAYLOAD_LENGTH = 2800;

// A record's own id and the repeat of its field names take over 4 base64 characters, so a longer
// tour cannot fit, and megabytes need not be compressed to find that out.
const MAX_RECORD_COUNT = MAX_PAYLOAD_LENGTH / 4;

// Deflate expands by 1,032 times at most, so a text of this length cannot exceed the file limit.
const MAX_DECODED_PAYLOAD_LENGTH = MAX_FILE_BYTES / 1032;

export interface QrContent {
  payload: string;
  /** What the payload holds, which lacks the hidden waypoints if they did not fit. */
  records: RecordSet;
}

function encodeIfFitting(records: RecordSet): QrContent | null {
  if (sumCounts(countRecords(records)) > MAX_RECORD_COUNT) return null;
  const exportedAt = new Date().toISOString();
  const file: ExportFile = { formatVersion: FORMAT_VERSION, exportedAt, ...records };
  const payload = toBase64(deflate(utf8fromString(JSON.stringify(file)), { level: 9 }));
  return payload.length <= MAX_PAYLOAD_LENGTH ? { payload, records } : null;
}

/** Returns null if the tour is too large even without its hidden waypoints. */
export function createQrShare(records: RecordSet): QrContent | null {
  const waypoints = records.waypoints.filter((waypoint) => !waypoint.hidden);
  return encodeIfFitting(records) ?? encodeIfFitting({ ...records, waypoints });
}

/** Returns the bytes of the file in `payload`, or null if it is any other text. */
export function decodeQrPayload(payload: string): Uint8Array | null {
  if (payload.length > MAX_DECODED_PAYLOAD_LENGTH) return null;
  try {
    // Mail and messengers wrap long lines.
    return inflate(fromBase64(payload.replace(/\s/g, '')));
  } catch {
    return null;
  }
}
