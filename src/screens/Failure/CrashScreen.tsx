import { useMutation } from '@tanstack/react-query';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import { useDatabase } from '../../hooks/useDatabase';
import { useDevice } from '../../hooks/useDevice';
import { exportLogbook } from '../../services/export/exportLogbook';
import { FailureLayout } from './FailureLayout';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const database = useDatabase();
  const { files } = useDevice();
  const exporting = useMutation({ mutationFn: () => exportLogbook(database, files) });
  return (
    <FailureLayout
      icon="sign-caution"
      title="Something went wrong"
      message="Everything you saved is still on this phone. If this keeps happening, export a copy of your logbook."
    >
      <Button label="Back to my tours" onPress={onRestart} />
      <Button
        label="Export my data"
        icon="export-variant"
        variant="secondary"
        isLoading={exporting.isPending}
        onPress={exporting.mutate}
      />
      {exporting.isError && (
        <Text role="alert" variant="metadata" color={colors.danger} align="center">
          Couldn’t export your logbook. Check the free storage and try again.
        </Text>
      )}
    </FailureLayout>
  );
}
