import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { MapStyleSheet } from '../../components/map/MapStyleSheet';
import { ActionSheet, type SheetAction } from '../../components/OptionSheet';
import { MAP_STYLE_LABELS } from '../../config/settings';
import type { Tour } from '../../domain/records';
import { formatDateRange } from '../../format/dates';
import { useDeleteTour } from '../../hooks/useDeleteTour';
import { useSettingsStore } from '../../stores/settingsStore';
import { ShareTourSheet, type ShareMode } from '../Share/ShareTourSheet';

export function TourMenu({ tour, hasRoute }: { tour: Tour; hasRoute: boolean }) {
  const navigation = useNavigation();
  const deleteTour = useDeleteTour();
  const mapStyle = useSettingsStore((settings) => settings.mapStyle);
  const [openSheet, setOpenSheet] = useState<'menu' | 'mapStyle' | ShareMode | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const tourId = tour.id;
  const noRouteHint = hasRoute ? undefined : 'Add a place or record a path first';

  const actions: SheetAction[] = [
    {
      title: 'Edit tour',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TourEdit', { tourId }),
    },
    { title: 'Share by QR', icon: 'qrcode', onPress: () => setOpenSheet('qr') },
    { title: 'Export as file', icon: 'export-variant', onPress: () => setOpenSheet('file') },
    {
      title: 'Export as GPX',
      subtitle: noRouteHint,
      icon: 'map-marker-path',
      isDisabled: !hasRoute,
      onPress: () => setOpenSheet('gpx'),
    },
    {
      title: 'Correct the path',
      subtitle: noRouteHint,
      icon: 'vector-polyline-edit',
      isDisabled: !hasRoute,
      onPress: () => navigation.navigate('PathEdit', { tourId }),
    },
    {
      title: 'Map style',
      subtitle: MAP_STYLE_LABELS[mapStyle],
      icon: 'layers-outline',
      onPress: () => setOpenSheet('mapStyle'),
    },
    {
      title: 'Delete tour',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => void deleteTour(tour),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Tour menu"
        variant="glass"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={tour.name}
        subtitle={formatDateRange(tour.startDate, tour.endDate)}
        actions={actions}
      />
      <MapStyleSheet isOpen={openSheet === 'mapStyle'} onClose={closeSheet} />
      <ShareTourSheet
        tourId={tourId}
        mode={openSheet === 'menu' || openSheet === 'mapStyle' ? null : openSheet}
        onClose={closeSheet}
      />
    </>
  );
}
