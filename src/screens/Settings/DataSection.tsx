import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../config/theme';
import { RETENTION_DAYS } from '../../domain/retention';
import { formatCount } from '../../format/numbers';
import { useTours } from '../../hooks/useRecords';
import { DeleteAllDialog } from './DeleteAllDialog';
import { useLogbookExport } from './useLogbookExport';

export function DataSection() {
  const navigation = useNavigation();
  const tourCount = useTours().data?.length;
  const exportTask = useLogbookExport();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <>
      <SectionHeading title="Your data" />
      <Card variant="list">
        {exportTask.isRunning ? (
          <View style={styles.progress}>
            <Progress
              label="Exporting…"
              fraction={exportTask.fraction}
              onCancel={exportTask.cancel}
            />
          </View>
        ) : (
          <ListRow
            icon="export-variant"
            title="Export all data"
            subtitle={tourCount ? `${formatCount(tourCount, 'tour')} as JSON` : 'No tours yet'}
            isDisabled={tourCount === 0}
            onPress={exportTask.start}
          />
        )}
        <ListRow
          icon="import"
          title="Import"
          subtitle="From a file or a QR code"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="delete-restore"
          title="Recently deleted"
          subtitle={`Kept for ${RETENTION_DAYS} days`}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <ListRow
          icon="delete-forever-outline"
          title="Delete all data"
          isDestructive
          isDisabled={exportTask.isRunning}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Card>
      {exportTask.errorMessage && <Notice tone="danger" message={exportTask.errorMessage} />}
      {isDeleteDialogOpen && (
        <DeleteAllDialog canExport={tourCount !== 0} onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: spacing.md } });
