import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { PhotosSection } from './PhotosSection';
import { RecordingSection } from './RecordingSection';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AccountSection />
      <DisplaySection />
      <RecordingSection />
      <PhotosSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
