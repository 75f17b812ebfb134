import { FileCard } from '../../components/FileCard';
import { countRecords } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { getTourFileName } from '../../services/export/exportTour';

export function FileShare({ records }: { records: RecordSet }) {
  return (
    <FileCard
      variant="raised"
      icon="file-export-outline"
      title={getTourFileName(records)}
      subtitle="Photos are never included"
      counts={countRecords(records)}
    />
  );
}
