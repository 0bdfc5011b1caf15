import { diffArrays, diffWordsWithSpace } from 'diff';
import { simpleDiffString, type SimpleDiff } from 'lib0/diff';
import * as Y from 'yjs';
import type { ChecklistItem, NoteContent } from './content';

const MAX_EDIT_LENGTH = 200;
/** Merging more updates than this takes longer than encoding the document's difference. */
const MAX_MERGED_UPDATE_COUNT = 20;

/** Removes `remove` UTF-16 code units at `index`, and inserts `insert` there. */
export type Splice = SimpleDiff<string>;

/** `title`, `body` or the id of a checklist item. */
export type TextKey = string;

export interface DocumentSnapshot {
  content: NoteContent;
  stateVector: Uint8Array;
  localUpdateCount: number;
}

/** A note's content as a Yjs document. `server/belfry/notes/document.py` has the same structure. */
export class NoteDocument {
  private readonly doc = new Y.Doc();
  private readonly metadata = this.doc.getMap<string>('metadata');
  private readonly title = this.doc.getText('title');
  private readonly body = this.doc.getText('body');
  private readonly items = this.doc.getMap<Y.Map<unknown>>('items');
  private readonly itemIds = this.doc.getArray<string>('item_ids');
  private readonly imageIds = this.doc.getArray<string>('image_ids');
  private readonly localUpdates: Uint8Array[] = [];
  private cachedContent: NoteContent | null = null;

  private constructor() {
    this.doc.on('update', (update, _origin, _doc, transaction) => {
      this.cachedContent = null;
      if (transaction.local) {
        this.localUpdates.push(update);
      }
    });
  }

  static fromContent(content: NoteContent): NoteDocument {
    const document = new NoteDocument();
    document.writeContent(content);
    return document;
  }

  static fromState(state: Uint8Array): NoteDocument {
    const document = new NoteDocument();
    document.applyUpdate(state);
    return document;
  }

  /** Only a document that the server created has an id. */
  get id(): string | undefined {
    return this.metadata.get('id');
  }

  /** Is the same object until the document changes. */
  get content(): NoteContent {
    return (this.cachedContent ??= this.readContent());
  }

  getText(key: TextKey): Y.Text | undefined {
    return key === 'title' || key === 'body'
      ? this[key]
      : (this.items.get(key)?.get('text') as Y.Text | undefined);
  }

  createSnapshot(): DocumentSnapshot {
    return {
      content: this.content,
      stateVector: Y.encodeStateVector(this.doc),
      localUpdateCount: this.localUpdates.length,
    };
  }

  encodeState(): Uint8Array {
    return Y.encodeStateAsUpdate(this.doc);
  }

  /** Returns the local operations since `snapshot`. Unlike merged updates, a difference repeats every past deletion. */
  encodeChanges(snapshot: DocumentSnapshot): Uint8Array {
    const updates = this.localUpdates.slice(snapshot.localUpdateCount);
    return updates.length <= MAX_MERGED_UPDATE_COUNT
      ? Y.mergeUpdates(updates)
      : Y.encodeStateAsUpdate(this.doc, snapshot.stateVector);
  }

  applyUpdate(update: Uint8Array): void {
    Y.applyUpdate(this.doc, update);
  }

  /** Returns whether `state` has every insertion that this document has received. */
  isAncestorOf(state: Uint8Array): boolean {
    const clocks = Y.decodeStateVector(Y.encodeStateVectorFromUpdate(state));
    return [...Y.decodeStateVector(Y.encodeStateVector(this.doc))].every(
      ([clientId, clock]) =>
        clientId === this.doc.clientID || clock <= (clocks.get(clientId) ?? 0),
    );
  }

  spliceText(key: TextKey, splice: Splice): void {
    const text = this.getText(key);
    if (text) {
      this.doc.transact(() => applySplice(text, splice));
    }
  }

  /** Changes only what differs from `fields`. */
  writeContent(fields: Partial<NoteContent>): void {
    const { title, body, checklist, image_ids } = fields;
    this.doc.transact(() => {
      if (title !== undefined) {
        writeText(this.title, title);
      }
      if (body !== undefined) {
        writeText(this.body, body);
      }
      if (checklist) {
        this.writeChecklist(checklist);
      }
      if (image_ids) {
        writeIds(this.imageIds, image_ids);
      }
    });
  }

  /** Concurrent moves repeat an id, and a move that races a deletion leaves an id without an item. */
  private readContent(): NoteContent {
    return {
      title: this.title.toString(),
      body: this.body.toString(),
      checklist: [...new Set(this.itemIds.toArray())].flatMap(id => {
        const item = this.items.get(id)?.toJSON();
        return item ? [{ id, text: item.text, is_done: item.is_done }] : [];
      }),
      image_ids: [...new Set(this.imageIds.toArray())],
    };
  }

  private writeChecklist(checklist: ChecklistItem[]): void {
    const ids = new Set(checklist.map(item => item.id));
    [...this.items.keys()]
      .filter(id => !ids.has(id))
      .forEach(id => this.items.delete(id));
    for (const { id, text, is_done } of checklist) {
      const item =
        this.items.get(id) ??
        this.items.set(id, new Y.Map([['text', new Y.Text()]]));
      writeText(item.get('text') as Y.Text, text);
      if (item.get('is_done') !== is_done) {
        item.set('is_done', is_done);
      }
    }
    writeIds(this.itemIds, [...ids]);
  }
}

function applySplice(text: Y.Text, { index, remove, insert }: Splice): void {
  text.delete(index, remove);
  text.insert(index, insert);
}

function writeText(text: Y.Text, newText: string): void {
  const oldText = text.toString();
  if (oldText === newText) {
    return;
  }
  const splice = simpleDiffString(oldText, newText);
  const removedText = oldText.slice(splice.index, splice.index + splice.remove);
  const parts =
    removedText &&
    splice.insert &&
    diffWordsWithSpace(removedText, splice.insert, {
      maxEditLength: MAX_EDIT_LENGTH,
    });
  if (!parts) {
    return applySplice(text, splice);
  }
  let index = splice.index;
  for (const { value, added, removed } of parts) {
    if (removed) {
      text.delete(index, value.length);
    } else if (added) {
      text.insert(index, value);
    }
    index += removed ? 0 : value.length;
  }
}

function writeIds(sharedIds: Y.Array<string>, ids: string[]): void {
  let index = 0;
  for (const part of diffArrays(sharedIds.toArray(), ids)) {
    if (part.removed) {
      sharedIds.delete(index, part.count);
    } else if (part.added) {
      sharedIds.insert(index, part.value);
    }
    index += part.removed ? 0 : part.count;
  }
}
