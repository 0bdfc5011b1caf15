import * as Y from 'yjs';
import { createId } from '@/domain/ids';
import type { NoteContent } from '@/domain/notes/content';
import { NoteDocument } from '@/domain/notes/NoteDocument';

/** Creates a document with an id, as the server does. */
export function createServerDocument(content: NoteContent): NoteDocument {
  const doc = new Y.Doc();
  doc.getMap('metadata').set('id', createId());
  const document = NoteDocument.fromState(Y.encodeStateAsUpdate(doc));
  document.writeContent(content);
  return document;
}
