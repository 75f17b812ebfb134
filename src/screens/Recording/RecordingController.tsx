export function RecordingController() {
  return null;
}
