import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';

const COLLAPSED_ROW_COUNT = 5;

interface ListSectionProps {
  title: string;
  detail?: string;
  /** If set, a long list shows its first rows and a button with this label. */
  expandLabel?: string;
  children: ReactElement[];
}

/** Renders nothing without rows. */
export function ListSection({ title, detail, expandLabel, children: rows }: ListSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  // A button in place of one last row would save no space.
  const isCollapsed =
    expandLabel !== undefined && !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <>
      <SectionHeading title={title} detail={detail} />
      <Card variant="list">
        {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
        {isCollapsed && (
          <Button
            label={expandLabel}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
