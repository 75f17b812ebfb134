import { Button } from '../../components/Button';
import { colors } from '../../config/theme';
import { formatShortDistance } from '../../format/shortDistance';
import { useSettingsStore } from '../../stores/settingsStore';
import { formatWindow } from './photoText';
import { PromptCard } from './PromptCard';

interface NoPhotosCardProps {
  lacksLocations: boolean;
  onWiden: () => void;
}

export function NoPhotosCard({ lacksLocations, onWiden }: NoPhotosCardProps) {
  const { photoRadiusM, photoWindowH, unit } = useSettingsStore();

  if (lacksLocations) {
    return (
      <PromptCard
        icon="map-marker-off-outline"
        iconColor={colors.textSecondary}
        title="No photos nearby"
        message="Your photos from this time have no location. Let your camera save it, and new ones will appear at their place."
      />
    );
  }
  const radius = formatShortDistance(photoRadiusM, unit);
  return (
    <PromptCard
      icon="image-search-outline"
      iconColor={colors.textSecondary}
      title="No photos nearby"
      message={`Wendlog looks within ${radius} and ${formatWindow(photoWindowH)} of your visit, and shows each photo at its nearest place.`}
    >
      <Button label="Widen the search" variant="secondary" isCompact onPress={onWiden} />
    </PromptCard>
  );
}
