import { Button } from '../../components/Button';
import { FailureLayout } from './FailureLayout';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  return (
    <FailureLayout
      icon="sign-caution"
      title="Something went wrong"
      message="Everything you saved is still on this phone."
    >
      <Button label="Back to my tours" onPress={onRestart} />
    </FailureLayout>
  );
}
