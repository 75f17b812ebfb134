export function TransferController() {
  return null;
}
