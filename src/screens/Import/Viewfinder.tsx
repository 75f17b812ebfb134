import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { playHaptic } from '../../components/haptics';
import { Notice } from '../../components/Notice';
import { colors, radii, spacing } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import { createQrSource, type ImportSource } from '../../services/import/importSource';

const FOREIGN_CODE_NOTICE_MS = 5000;
const CORNERS =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

interface ViewfinderProps {
  onScan: (source: ImportSource) => void;
  onError: () => void;
}

export function Viewfinder({ onScan, onError }: ViewfinderProps) {
  const { ScannerView } = useDevice().qrScanner;
  const hasScanned = useRef(false);
  const [foreignText, setForeignText] = useState<string | null>(null);

  useEffect(() => {
    if (foreignText === null) return;
    playHaptic('error');
    const timeoutId = setTimeout(() => setForeignText(null), FOREIGN_CODE_NOTICE_MS);
    return () => clearTimeout(timeoutId);
  }, [foreignText]);

  function handleScan(text: string): void {
    if (hasScanned.current) return;
    const source = createQrSource(text);
    if (!source) return setForeignText(text);
    hasScanned.current = true;
    playHaptic('success');
    onScan(source);
  }

  return (
    <>
      <View style={styles.camera}>
        <ScannerView onScan={handleScan} onError={onError} />
        <View aria-hidden style={styles.frame}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS}
              fill="none"
              stroke={foreignText === null ? colors.primary : colors.warning}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {foreignText === null ? (
        <Notice
          icon="qrcode-scan"
          title="Fill the frame with the code"
          message="On the other phone, open the tour and share it by QR code."
        />
      ) : (
        <Notice
          tone="warning"
          title="This isn’t a Wendlog code"
          message="It holds no tour. Scan a code that was shared from Wendlog."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    minHeight: 240,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.black,
  },
  frame: { position: 'absolute', inset: spacing.xl },
});
