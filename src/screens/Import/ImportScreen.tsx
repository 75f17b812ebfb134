import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useDevice } from '../../hooks/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import {
  createFileSource,
  createPastedSource,
  type ImportSource,
} from '../../services/import/importSource';
import { GpxReview } from './GpxReview';
import { ImportReview } from './ImportReview';
import { ReadingState } from './ReadingState';
import { ScanView } from './ScanView';
import { SourceChooser } from './SourceChooser';
import { useImportLoader } from './useImportLoader';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const fileUri = route.params?.fileUri;
  const { files } = useDevice();
  const loader = useImportLoader();
  const [isScanning, setIsScanning] = useState(false);

  // The camera is a step of this screen, so going back from it returns to the choice of source.
  usePreventRemove(isScanning, () => setIsScanning(false));

  const loadOpenedFile = useEffectEvent((uri: string) =>
    loader.load(async () => [createFileSource(files.openFile(uri))]),
  );
  useEffect(() => {
    if (fileUri) void loadOpenedFile(fileUri);
  }, [fileUri]);

  function loadPickedFiles(): void {
    void loader.load(async () => (await files.pickFiles()).map(createFileSource));
  }

  function loadScannedCode(source: ImportSource): void {
    setIsScanning(false);
    void loader.load(async () => [source]);
  }

  if (loader.loaded?.format === 'gpx') return <GpxReview preview={loader.loaded} />;
  if (loader.loaded) return <ImportReview {...loader.loaded} onChooseAgain={loader.reset} />;

  if (isScanning) {
    return (
      <Screen title="Scan a QR code">
        <ScanView onScan={loadScannedCode} />
      </Screen>
    );
  }

  return (
    <Screen title="Import">
      {loader.isRunning ? (
        <ReadingState fraction={loader.fraction} onCancel={loader.cancel} />
      ) : (
        <SourceChooser
          errorMessage={loader.errorMessage}
          onScan={() => {
            loader.reset();
            setIsScanning(true);
          }}
          onPickFile={loadPickedFiles}
          onPaste={(text) => void loader.load(async () => [createPastedSource(text)])}
        />
      )}
    </Screen>
  );
}
