import { FileCard } from '../../components/FileCard';
import { countRecords } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { getTourFileName, type TourFileFormat } from '../../services/export/exportTour';

export function FileShare({ records, format }: { records: RecordSet; format: TourFileFormat }) {
  return (
    <FileCard
      variant="raised"
      icon="file-export-outline"
      title={getTourFileName(records, format)}
      subtitle="Photos are never included"
      counts={countRecords(records)}
    />
  );
}
