import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { MatchSettingsRows } from '../Photos/MatchSettingsRows';

export function PhotosSection() {
  return (
    <>
      <SectionHeading title="Photos" detail="Around each visit" />
      <Card variant="list">
        <MatchSettingsRows />
      </Card>
    </>
  );
}
