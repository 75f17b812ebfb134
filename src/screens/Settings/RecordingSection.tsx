export function RecordingSection(): null {
  return null;
}
