export function PendingSyncBadge(): null {
  return null;
}
