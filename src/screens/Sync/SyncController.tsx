export function SyncController() {
  return null;
}
