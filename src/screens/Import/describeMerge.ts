import { sumCounts, type RecordCounts } from '../../domain/exportFormat';
import { formatNumber } from '../../format/numbers';
import { formatRecordCounts, joinPhrases } from '../../format/recordCounts';
import type { MergeCounts } from '../../services/import/importPreview';

/** A tour arrives with its places, waypoints and entries, so it stands for them. */
export function describeArrivals(counts: RecordCounts): string {
  return joinPhrases(formatRecordCounts(counts.tours > 0 ? { tours: counts.tours } : counts));
}

/** "Adds 1 tour and updates 2 places. The newer edit wins." Null if Merge changes nothing. */
export function describeMerge(counts: MergeCounts, restoresDeleted: boolean): string | null {
  const { added, restored, replaced, deleted } = counts;
  const clauses = [
    sumCounts(added) > 0 && `adds ${describeArrivals(added)}`,
    restoresDeleted && sumCounts(restored) > 0 && `restores ${describeArrivals(restored)}`,
    sumCounts(replaced) > 0 && `updates ${joinPhrases(formatRecordCounts(replaced))}`,
    sumCounts(deleted) > 0 && `deletes ${joinPhrases(formatRecordCounts(deleted))}`,
  ].filter((clause) => clause !== false);
  if (clauses.length === 0) return null;
  const sentence = joinPhrases(clauses).replace(/^./, (letter) => letter.toUpperCase());
  return `${sentence}. The newer edit wins.`;
}

/** "Records: 502 added, 1 replaced, 758 unchanged". */
export function describeMergeTotals(counts: MergeCounts, restoresDeleted: boolean): string {
  const restoredCount = restoresDeleted ? sumCounts(counts.restored) : 0;
  const unchangedCount = sumCounts(counts.unchanged) + sumCounts(counts.restored) - restoredCount;
  const totals = [
    `${formatNumber(sumCounts(counts.added))} added`,
    ...(restoredCount > 0 ? [`${formatNumber(restoredCount)} restored`] : []),
    `${formatNumber(sumCounts(counts.replaced))} replaced`,
    `${formatNumber(unchangedCount)} unchanged`,
  ];
  return `Records: ${totals.join(', ')}`;
}
