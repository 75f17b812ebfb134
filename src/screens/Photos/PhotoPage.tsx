import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import { ZoomableView, type ZoomProps } from './ZoomableView';

/** iOS reports neither success nor failure for an iCloud photo that it cannot download. */
const LOAD_TIMEOUT_MS = 8000;

export function MissingPhoto({ children }: { children?: ReactNode }) {
  return (
    <EmptyState
      icon="image-off-outline"
      iconColor={colors.textSecondary}
      title="This photo is gone"
      message="It was deleted from your library, or Wendlog can no longer see it."
    >
      {children}
    </EmptyState>
  );
}

interface PhotoPageProps extends ZoomProps {
  assetId: string;
  label: string;
}

export function PhotoPage({ assetId, label, ...zoomProps }: PhotoPageProps) {
  const { photoLibrary } = useDevice();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function retryLoad(): void {
    setStatus('loading');
    setRetryCount(retryCount + 1);
  }

  // The image stays mounted after the timeout, so that a slow download still completes.
  return (
    <>
      <ZoomableView {...zoomProps}>
        <Image
          key={retryCount}
          source={{ uri: photoLibrary.getImageUri(assetId) }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          // The disk cache would copy the photo, and the memory cache holds its thumbnail.
          cachePolicy="none"
          style={styles.image}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      </ZoomableView>
      {status === 'loading' && <ActivityIndicator aria-label="Loading" style={styles.overlay} />}
      {status === 'failed' && (
        <View style={[styles.overlay, styles.failure]}>
          <EmptyState
            icon="cloud-off-outline"
            iconColor={colors.textSecondary}
            title="This photo hasn’t loaded"
            message="If it is kept in the cloud, your phone needs a connection to fetch it."
          >
            <Button label="Try again" icon="refresh" variant="secondary" onPress={retryLoad} />
          </EmptyState>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  overlay: { position: 'absolute', inset: 0 },
  failure: { backgroundColor: colors.black },
});
