import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Row } from '../../components/Row';
import { colors } from '../../config/theme';
import type { Tour } from '../../domain/records';
import { RecordButton } from '../Recording/RecordButton';
import type { TourTab } from './TourSheetHeader';

export function TourFooter({ tour, tab }: { tour: Tour; tab: TourTab }) {
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <Footer>
        {tab === 'diary' ? (
          <Button
            label="Write an entry"
            icon="pencil-outline"
            onPress={() => navigation.navigate('DiaryEdit', { tourId: tour.id })}
          />
        ) : (
          <Row gap={10}>
            <Button
              label="Add place"
              icon="plus"
              style={styles.mainButton}
              onPress={() => navigation.navigate('PlaceEdit', { tourId: tour.id })}
            />
            <RecordButton tour={tour} />
          </Row>
        )}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.card },
  mainButton: { flex: 1 },
});
