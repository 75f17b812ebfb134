import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import { countRecords } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { formatRecordCounts, joinPhrases } from '../../format/recordCounts';
import { hasNotes } from '../../services/export/tourRecords';
import type { QrContent } from '../../services/qrPayload';

const MAX_CARD_SIZE = 400;
/** The backdrop, header and footer of the sheet on a small phone. The code must fit between them. */
const RESERVED_HEIGHT = 312;

/** Four modules of the smallest code that a tour gives, as a share of the card's side. */
const QUIET_ZONE_SHARE = 0.065;

function listContent(records: RecordSet): string[] {
  return formatRecordCounts({ ...countRecords(records), tours: 0 });
}

export function isPathDropped(records: RecordSet, share: QrContent): boolean {
  return share.records.waypoints.length < records.waypoints.length;
}

interface QrShareProps {
  records: RecordSet;
  /** Null if `records` do not fit in a code. */
  share: QrContent | null;
}

export function QrShare({ records, share }: QrShareProps) {
  const { width, height } = useWindowDimensions();
  const cardSize = Math.min(width - 2 * spacing.gutter, height - RESERVED_HEIGHT, MAX_CARD_SIZE);

  if (!share) {
    const hasText = records.diary.length > 0 || hasNotes(records);
    const hint = hasText ? ' Without diary and notes, it may fit in a code.' : '';
    const content = joinPhrases(listContent(records)) || 'the whole tour';
    return (
      <EmptyState
        isCompact
        icon="qrcode-remove"
        iconColor={colors.warning}
        title="Too large for QR — share as file"
        message={`The file holds ${content}.${hint}`}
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
          {listContent(share.records).join(' · ') || 'No places yet'}
        </Text>
        {isPathDropped(records, share) && (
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
