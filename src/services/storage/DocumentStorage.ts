import type { KeyValueStorage, StorageEntry } from '@/platform/storage';

// Android cannot read an entry above about 2 MB, and a UTF-16 code unit takes up to 3 bytes.
export const MAX_ENTRY_LENGTH = 500_000;

/** Each document is a list of values, by name. */
export type Documents = Map<string, unknown[]>;

/** Stores documents as JSON Lines under a key prefix, each split into entries of bounded size. */
export class DocumentStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly partCounts = new Map<string, number>();

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  /** The value of a corrupt line is undefined. */
  async readDocuments(): Promise<Documents> {
    const partsByName: Record<string, string[]> = {};
    for (const [key, part] of await this.storage.readEntries(this.keyPrefix)) {
      const [name = '', partIndex] = key
        .slice(this.keyPrefix.length)
        .split('#');
      (partsByName[name] ??= [])[Number(partIndex)] = part;
    }
    const documents: Documents = new Map();
    for (const [name, parts] of Object.entries(partsByName)) {
      this.partCounts.set(name, parts.length);
      documents.set(name, parts.join('').split('\n').map(parseLine));
    }
    return documents;
  }

  async writeDocuments(documents: Documents): Promise<void> {
    const entries: StorageEntry[] = [];
    for (const [name, values] of documents) {
      const parts = splitText(
        values.map(value => JSON.stringify(value)).join('\n'),
      );
      // Empty parts overwrite those of a longer earlier version within the same write.
      const partCount = Math.max(parts.length, this.partCounts.get(name) ?? 0);
      this.partCounts.set(name, partCount);
      for (let partIndex = 0; partIndex < partCount; partIndex++) {
        entries.push([
          `${this.keyPrefix}${name}#${partIndex}`,
          parts[partIndex] ?? '',
        ]);
      }
    }
    await this.storage.writeEntries(entries);
  }

  deleteDocuments(): Promise<void> {
    return this.storage.deleteEntries(this.keyPrefix);
  }
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_ENTRY_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
