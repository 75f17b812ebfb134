import { truncateText } from '../../domain/text';

// Four bytes each stay below the 255 bytes that file systems allow for a name.
const MAX_STEM_CODE_POINT_COUNT = 50;

/** Keeps only letters and digits of `title`, so that it cannot name a path or another type. */
export function createFileName(title: string, extension: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['tour'];
  const stem = truncateText(words.join('-'), MAX_STEM_CODE_POINT_COUNT).replace(/-$/, '');
  return `wendlog-${stem}.${extension}`;
}
