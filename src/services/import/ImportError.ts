import { truncateText } from '../../domain/text';

/** Input that cannot be imported. `message` names the cause in words meant for the user. */
export class ImportError extends Error {
  /** The first failing path, such as `places[0].lat`. Null if the input as a whole is at fault. */
  readonly path: string | null;

  constructor(message: string, path: string | null = null) {
    super(message);
    this.name = 'ImportError';
    this.path = path;
  }
}

const MAX_QUOTED_LENGTH = 40;

function describeValue(value: unknown): string {
  if (value === undefined) return 'missing';
  if (Array.isArray(value)) return 'a list';
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  const excerpt = truncateText(value, MAX_QUOTED_LENGTH);
  return JSON.stringify(excerpt === value ? value : `${excerpt}…`);
}

/** "places[0].lat is 200. Latitude must be between −90 and 90." */
export function createValueError(path: string, value: unknown, rule: string): ImportError {
  return new ImportError(`${path} is ${describeValue(value)}. ${rule}`, path);
}

/** Returns the cause of a failed read in words meant for the user. */
export function describeReadError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  console.warn('Reading an import failed', error);
  return 'The file couldn’t be read. If it is stored online, download it first, then try again.';
}
