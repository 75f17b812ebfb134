export function PhotosSection(): null {
  return null;
}
