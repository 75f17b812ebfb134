import type { Tour } from '../../domain/records';

export function RecordButton(_props: { tour: Tour }): null {
  return null;
}
