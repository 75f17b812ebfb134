import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { colors } from '../../config/theme';
import type { ImportSource } from '../../services/import/importSource';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function ScanView({ onScan }: { onScan: (source: ImportSource) => void }) {
  const navigation = useNavigation();
  const { permission, request, openSettings } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const backButton = (
    <Button label="Import another way" variant="secondary" onPress={navigation.goBack} />
  );

  if (permission === null) return <Skeleton height={360} />;

  if (permission === 'unavailable' || hasCameraFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        iconColor={colors.danger}
        title="Couldn’t start the camera"
        message="Another app may be using it. The tour can also be sent to you as a file."
      >
        {backButton}
      </EmptyState>
    );
  }

  if (permission === 'granted') {
    return <Viewfinder onScan={onScan} onError={() => setHasCameraFailed(true)} />;
  }

  const isBlocked = permission === 'blocked';
  return (
    <EmptyState
      icon={isBlocked ? 'camera-off-outline' : 'camera-outline'}
      title={isBlocked ? 'The camera is turned off' : 'Scanning needs the camera'}
      message={
        isBlocked
          ? 'Allow Wendlog to use the camera in your phone’s settings. It only reads the code.'
          : 'Wendlog only uses it to read the code. No picture is kept or sent.'
      }
    >
      <Button
        label={isBlocked ? 'Open settings' : 'Allow camera'}
        onPress={isBlocked ? openSettings : request}
      />
      {backButton}
    </EmptyState>
  );
}
