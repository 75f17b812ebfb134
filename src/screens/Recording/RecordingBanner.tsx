import type { Tour } from '../../domain/records';

export function RecordingBanner(_props: { tour: Tour }): null {
  return null;
}
