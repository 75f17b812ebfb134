import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Row } from '../../components/Row';
import { colors } from '../../config/theme';
import type { Tour } from '../../domain/records';
import { RecordButton } from '../Recording/RecordButton';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { TourTab } from './TourSheetHeader';

interface TourFooterProps {
  tour: Tour;
  tab: TourTab;
}

function TabActions({ tour, tab }: TourFooterProps) {
  const navigation = useNavigation();
  const params = { tourId: tour.id };
  if (tab === 'diary') {
    const openDiaryEditor = () => navigation.navigate('DiaryEdit', params);
    return <Button label="Write an entry" icon="pencil-outline" onPress={openDiaryEditor} />;
  }
  if (tab === 'notes') {
    const openTourEditor = () => navigation.navigate('TourEdit', params);
    return <Button label="Edit tour" icon="pencil-outline" onPress={openTourEditor} />;
  }
  return (
    <Row gap={10}>
      <Button
        label="Add place"
        icon="plus"
        style={styles.mainButton}
        onPress={() => navigation.navigate('PlaceEdit', params)}
      />
      <RecordButton tour={tour} />
    </Row>
  );
}

export function TourFooter(props: TourFooterProps) {
  return (
    <View style={styles.footer}>
      <Footer>
        <TabActions {...props} />
      </Footer>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.card },
  mainButton: { flex: 1 },
});
