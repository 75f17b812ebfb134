import { generateLogbook } from '../../bench/logbook/generateLogbook';
import type { RecordSet } from '../../src/domain/records';

export function buildDemoLogbook(): RecordSet {
  return generateLogbook('baseline', 1);
}
