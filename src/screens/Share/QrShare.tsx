import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import { countRecords } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { formatRecordCounts } from '../../format/recordCounts';
import { createQrShare } from '../../services/qrPayload';

const MAX_CARD_SIZE = 400;

/** Four modules of the smallest code that a tour gives, as a share of the card's side. */
const QUIET_ZONE_SHARE = 0.065;

function describeContent(records: RecordSet): string {
  const phrases = formatRecordCounts({ ...countRecords(records), tours: 0 });
  return phrases.join(' · ') || 'No places yet';
}

function hasText({ tours, places, diary }: RecordSet): boolean {
  return diary.length > 0 || [...tours, ...places].some((record) => record.notes !== '');
}

export function QrShare({ records }: { records: RecordSet }) {
  const share = useMemo(() => createQrShare(records), [records]);
  const cardSize = Math.min(useWindowDimensions().width - 2 * spacing.gutter, MAX_CARD_SIZE);

  if (!share) {
    const hint = hasText(records) ? ' Without diary and notes, it may fit in a code.' : '';
    return (
      <EmptyState
        isCompact
        icon="qrcode-remove"
        iconColor={colors.warning}
        title="Too large for QR — share as file"
        message={`A file holds it all: ${describeContent(records)}.${hint}`}
      />
    );
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label="QR code of this tour"
        style={[styles.card, { width: cardSize, height: cardSize }]}
      >
        {/* A payload of 2,800 characters fits only at error correction level L. */}
        <QRCode
          value={share.payload}
          ecl="L"
          size={Math.floor(cardSize * (1 - 2 * QUIET_ZONE_SHARE))}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="label" align="center">
          {describeContent(share.records)}
        </Text>
        {share.records.waypoints.length < records.waypoints.length && (
          <Text variant="metadata" align="center">
            {'The recorded path doesn’t fit in a code.\nShare the file to include it.'}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  texts: { gap: spacing.xs },
});
