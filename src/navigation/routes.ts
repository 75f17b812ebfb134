import type { StackScreenProps } from '@react-navigation/stack';

export type RootStackParamList = {
  SignIn: undefined;
  Tours: undefined;
  TourEdit: { tourId?: string } | undefined;
  TourDetail: { tourId: string; tab?: 'places' | 'diary' | 'notes' | 'stats' };
  PlaceEdit: {
    tourId: string;
    placeId?: string;
    position?: { lat: number; lon: number };
    insertIndex?: number;
  };
  PlaceDetail: { placeId: string };
  DiaryEdit: { entryId: string } | { tourId: string } | { placeId: string };
  GlobalMap: undefined;
  Stats: undefined;
  Import: { fileUri?: string } | undefined;
  Settings: undefined;
  RecentlyDeleted: undefined;
  SyncStatus: undefined;
  PathEdit: { tourId: string };
  PhotoViewer: { placeId: string; assetId: string };
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
