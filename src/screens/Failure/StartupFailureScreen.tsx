import { useTransition } from 'react';

import { Button } from '../../components/Button';
import { FailureLayout } from './FailureLayout';

export function StartupFailureScreen({ onRetry }: { onRetry: () => Promise<void> }) {
  const [isRetrying, startRetry] = useTransition();
  return (
    <FailureLayout
      icon="book-alert-outline"
      title="Couldn’t open your logbook"
      message="Nothing has been deleted. Check that this phone has free storage and the latest Wendlog, then try again. Don’t uninstall the app: that erases the tours on this phone."
    >
      <Button
        label="Try again"
        icon="refresh"
        isLoading={isRetrying}
        onPress={() => startRetry(onRetry)}
      />
    </FailureLayout>
  );
}
