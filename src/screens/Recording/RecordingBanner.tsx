import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { spacing } from '../../config/theme';
import type { Tour } from '../../domain/records';
import { useRecorderContext, useTourRecording } from '../../hooks/useRecording';
import { useWriteAction } from '../../hooks/useWriteAction';
import { stopRecording } from '../../services/recording/recorder';
import { ActiveRecording } from './ActiveRecording';
import { END_NOTICES } from './endNotices';
import { useStartRecording } from './useStartRecording';

/** Shows the tour's recording, or why it has ended by itself. */
export function RecordingBanner({ tour }: { tour: Tour }) {
  const context = useRecorderContext();
  const recording = useTourRecording(tour.id);
  const { start, isPending } = useStartRecording(tour);
  const stop = useWriteAction(() => stopRecording(context), {
    failureMessage: 'Couldn’t stop recording. Please try again.',
  });

  if (!recording) return null;
  if (recording.status === 'active') {
    return <ActiveRecording recording={recording} onStop={stop.run} />;
  }
  return (
    <View style={styles.notice}>
      <Notice tone="warning" {...END_NOTICES[recording.status]}>
        <Button
          label="Continue"
          aria-label="Continue recording"
          isCompact
          isLoading={isPending}
          onPress={() => start(recording.detail)}
        />
        <Button label="Done" variant="secondary" isCompact onPress={stop.run} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
