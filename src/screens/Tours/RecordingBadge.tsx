export function RecordingBadge(_props: { tourId: string }): null {
  return null;
}
