import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDevice } from '../../hooks/useDevice';
import { useExportTask } from '../../hooks/useExportTask';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { exportTour } from '../../services/export/exportTour';
import { readTourRecords, removeDiaryAndNotes } from '../../services/export/tourRecords';
import { createQrShare } from '../../services/qrPayload';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { FileShare } from './FileShare';
import { isPathDropped, QrShare } from './QrShare';

export type ShareMode = 'qr' | 'file' | 'gpx';

const QR_SUBTITLE = 'On the other phone, open Import and scan.';
/** In a narrow window, the note about the path lies below the visible part of the sheet. */
const QR_WITHOUT_PATH_SUBTITLE = 'Scan it in Import. The path is left out.';
const FILE_TEXTS = {
  json: {
    subtitle: 'Whoever opens the file gets their own copy.',
    button: 'Share as file',
    content: 'route, places, dates and tags',
  },
  gpx: {
    subtitle: 'For a GPS device, or a hiking or cycling app.',
    button: 'Share as GPX',
    content: 'route, places and times',
  },
};

interface ShareTourSheetProps {
  tourId: string;
  /** Null while the sheet is closed. */
  mode: ShareMode | null;
  onClose: () => void;
}

export function ShareTourSheet({ mode, ...props }: ShareTourSheetProps) {
  return mode && <OpenShareSheet mode={mode} {...props} />;
}

function OpenShareSheet({ tourId, mode, onClose }: ShareTourSheetProps & { mode: ShareMode }) {
  const { files } = useDevice();
  const isNarrow = useIsNarrowWindow();
  const includesDiary = useSettingsStore((settings) => settings.includesDiaryInShare);
  const {
    data: records,
    isPending,
    isPlaceholderData,
    refetch,
  } = useDatabaseQuery(
    [LOGBOOK_TOPIC, 'share', tourId, includesDiary],
    async (database) => {
      const tourRecords = await readTourRecords(database, tourId);
      return tourRecords && !includesDiary ? removeDiaryAndNotes(tourRecords) : tourRecords;
    },
    // The previous records keep the sheet's height while the switch takes effect.
    { structuralSharing: false, gcTime: 0, placeholderData: keepPreviousData },
  );
  const qrShare = useMemo(
    () => (mode === 'qr' && records ? createQrShare(records) : null),
    [mode, records],
  );
  const showsCode = mode === 'qr' && (isPending || qrShare !== null);
  const qrSubtitle =
    isNarrow && records && qrShare && isPathDropped(records, qrShare)
      ? QR_WITHOUT_PATH_SUBTITLE
      : QR_SUBTITLE;
  const format = mode === 'gpx' ? 'gpx' : 'json';
  const texts = FILE_TEXTS[format];
  const switchSubtitle = `${includesDiary ? 'Besides' : 'Only'} ${texts.content}`;
  const task = useExportTask(
    async (options) => records && exportTour(files, records, { ...options, format }),
  );

  // A short export opens the share sheet before it has any progress to report.
  const action =
    task.fraction === undefined ? (
      <Button
        label={texts.button}
        icon="export-variant"
        variant={showsCode ? 'secondary' : 'primary'}
        isDisabled={!records || isPlaceholderData}
        isLoading={task.isRunning}
        onPress={task.start}
      />
    ) : (
      <Progress label="Creating the file…" fraction={task.fraction} onCancel={task.cancel} />
    );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Share this tour"
      subtitle={showsCode ? qrSubtitle : texts.subtitle}
      footer={
        <>
          {/* Pinned, so that the code is never on screen without it. */}
          <SwitchRow
            icon={isNarrow ? undefined : 'book-open-page-variant-outline'}
            title="Include diary and notes"
            subtitle={isNarrow && mode === 'qr' ? undefined : switchSubtitle}
            isOn={includesDiary}
            onChange={(isOn) => updateSettings({ includesDiaryInShare: isOn })}
          />
          {task.errorMessage && <Notice tone="danger" message={task.errorMessage} />}
          {action}
        </>
      }
    >
      {isPending && <Skeleton height={mode === 'qr' ? 340 : 140} />}
      {!isPending && !records && (
        <ErrorState isCompact title="Couldn’t load this tour" onRetry={() => void refetch()} />
      )}
      {records && mode === 'qr' && <QrShare records={records} share={qrShare} />}
      {records && mode !== 'qr' && <FileShare records={records} format={format} />}
    </Sheet>
  );
}
