export function DiaryTimeline(_props: { tourId: string }): null {
  return null;
}
