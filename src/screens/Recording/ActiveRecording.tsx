import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { applyAlpha } from '../../config/colorMath';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { getLegProgress, type Recording } from '../../domain/recording/recording';
import { formatDistance, formatDuration } from '../../format/numbers';
import { useDevice } from '../../hooks/useDevice';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTourRoute } from '../../hooks/useRecords';
import { useSettingsStore } from '../../stores/settingsStore';
import { RecordingDot } from './RecordingDot';
import { useHasBackgroundAccess } from './useHasBackgroundAccess';

const CLOCK_INTERVAL_MS = 10_000;

interface ActiveRecordingProps {
  recording: Recording;
  onStop: () => void;
}

function useElapsedMs({ startedAtMs, filter }: Recording): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(nowMs, filter.trusted?.timestampMs ?? 0) - startedAtMs;
}

function useProgressText({ tourId, lastWaypointId }: Recording): string {
  const unit = useSettingsStore((settings) => settings.unit);
  const { data: legs } = useTourRoute(tourId);
  const progress = useMemo(
    () => getLegProgress(legs ?? [], lastWaypointId),
    [legs, lastWaypointId],
  );
  if (!progress) return 'Finding where you are…';
  const distance = formatDistance(progress.distanceM, unit);
  return progress.place ? `${distance} since ${progress.place.name}` : `${distance} so far`;
}

export function ActiveRecording({ recording, onStop }: ActiveRecordingProps) {
  const { location } = useDevice();
  const hasBackgroundAccess = useHasBackgroundAccess();
  const isNarrow = useIsNarrowWindow();
  const durationText = formatDuration(useElapsedMs(recording)).replace(/ /g, '\u00A0');
  const progressText = useProgressText(recording);

  return (
    <View style={styles.banner}>
      <Row gap={spacing.sm}>
        <RecordingDot size={20} />
        <View style={styles.texts}>
          <Text variant="row">Recording · {durationText}</Text>
          <Text variant="metadata" numberOfLines={2}>
            {progressText}
          </Text>
        </View>
        <Button
          label="Stop"
          icon={isNarrow ? undefined : 'stop'}
          variant="highlight"
          isCompact
          onPress={onStop}
        />
      </Row>
      {!hasBackgroundAccess && (
        <Touchable style={styles.warning} onPress={() => void location.openSettings()}>
          <Icon name="alert-outline" size={20} color={colors.warning} />
          <Text variant="caption" style={styles.texts}>
            If your phone closes Wendlog, the path will have a gap.{' '}
            <Text variant="caption" color={colors.primary}>
              Allow location always
            </Text>
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: applyAlpha(colors.highlight, 0.35),
    backgroundColor: applyAlpha(colors.highlight, 0.08),
  },
  texts: { flex: 1 },
  warning: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
