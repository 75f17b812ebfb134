import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import { useTourRecording } from '../../hooks/useRecording';
import { RecordingDot } from '../Recording/RecordingDot';

export function RecordingBadge({ tourId }: { tourId: string }) {
  const recording = useTourRecording(tourId);
  if (!recording) return null;
  if (recording.status !== 'active') {
    return (
      <Text variant="caption" color={colors.warning}>
        Recording stopped
      </Text>
    );
  }
  return (
    <Row gap={spacing.xs}>
      <RecordingDot size={14} />
      <Text variant="caption" color={colors.highlight}>
        Recording
      </Text>
    </Row>
  );
}
