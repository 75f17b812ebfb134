/**
 * The comma between two objects of an array. In valid JSON this text cannot be part of a string,
 * since no letter follows a closing quote.
 */
const ITEM_BOUNDARY = /\}\s*,\s*(?=\{\s*"[a-z])/i;
const PLACEHOLDER_KEY = 'wendlogParsedItemsIndex';

type Placeholder = { [PLACEHOLDER_KEY]?: number };

interface JsonParser {
  write(chunk: string): void;
  /** Throws a SyntaxError if the chunks together are not valid JSON. */
  end(): unknown;
  /** The text so far, without the items that are already parsed. */
  getOutline(): string;
}

/**
 * Parses a document one chunk at a time, and so never holds its whole text. The items between two
 * boundaries are parsed at once, and a placeholder takes their position in the outline, which is
 * parsed last. Only the top-level arrays named by `arrayKeys` get their items back, so the caller
 * must not use any other array of objects.
 */
export function createJsonParser(arrayKeys: readonly string[]): JsonParser {
  const parsedItems: unknown[][] = [];
  let outline = '';
  let pendingText = '';

  function replaceItems(text: string): string {
    try {
      parsedItems.push(JSON.parse(`[${text}]`));
      return `{"${PLACEHOLDER_KEY}":${parsedItems.length - 1}}`;
    } catch {
      // The text starts or ends an array, or is damaged. Parsing the outline tells which.
      return text;
    }
  }

  function restoreItems(outlineItems: readonly (Placeholder | null)[]): unknown[] {
    // For 300,000 items, `flatMap` blocks for about 100 ms.
    const items: unknown[] = [];
    for (const item of outlineItems) {
      const run = parsedItems[item?.[PLACEHOLDER_KEY] ?? -1];
      if (Array.isArray(run)) run.forEach((parsedItem) => items.push(parsedItem));
      else items.push(item);
    }
    return items;
  }

  const getOutline = (): string => outline + pendingText;

  return {
    getOutline,
    write(chunk) {
      const boundary = ITEM_BOUNDARY.exec(chunk);
      if (!boundary) {
        pendingText += chunk;
        return;
      }
      outline += `${replaceItems(pendingText + chunk.slice(0, boundary.index + 1))},`;
      pendingText = chunk.slice(boundary.index + boundary[0].length);
    },
    end() {
      const document = JSON.parse(getOutline());
      for (const key of arrayKeys) {
        if (Array.isArray(document?.[key])) document[key] = restoreItems(document[key]);
      }
      return document;
    },
  };
}
