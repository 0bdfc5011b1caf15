import { fromByteArray } from 'base64-js';
import { createId } from '@/domain/ids';
import type {
  DocumentSnapshot,
  NoteDocument,
} from '@/domain/notes/NoteDocument';
import type { AppStore } from '@/app/store';
import { heldMutationsReleased } from '@/redux/cache/cacheSlice';
import type { Schemas } from '@/services/api/types';
import type { NoteSocket } from '@/services/realtime/NoteSocket';
import { confirmHeldEdit, holdEdit, selectQueuedEdits } from './noteEdits';

/** The changes in `document` since `base`. */
interface LocalChanges {
  base: DocumentSnapshot;
  document: NoteDocument;
  /** False for a local document, whose operations the server cannot apply. */
  hasOperations: boolean;
  isLive: boolean;
}

interface HeldEdit extends LocalChanges {
  mutationId: string;
  result: DocumentSnapshot;
  operations: Schemas['NoteOperations'] | null;
}

/**
 * Keeps an open note's unacknowledged changes in one held mutation, which the write queue stores after each
 * keystroke. Operations apply once, so the socket and the queue can both send them.
 */
export class EditBuffer {
  private readonly store: AppStore;
  private readonly noteId: string;
  private lastEdit: HeldEdit | null = null;

  constructor(store: AppStore, noteId: string) {
    this.store = store;
    this.noteId = noteId;
  }

  /** Null once the mutation is released, which the write queue also does by itself. */
  get heldEdit(): HeldEdit | null {
    const isHeld = selectQueuedEdits(this.store.getState(), this.noteId).some(
      ({ id, status }) => id === this.lastEdit?.mutationId && status === 'held',
    );
    return isHeld ? this.lastEdit : null;
  }

  holdChanges(changes: LocalChanges): void {
    const { base, document, hasOperations, isLive } = changes;
    const mutationId = this.heldEdit?.mutationId ?? createId();
    const result = document.createSnapshot();
    const operations = hasOperations
      ? {
          document_id: document.id!,
          update: fromByteArray(document.encodeChanges(base)),
        }
      : null;
    this.lastEdit = { ...changes, mutationId, result, operations };
    this.store.dispatch(
      holdEdit(mutationId, this.noteId, {
        base: base.content,
        content: result.content,
        operations,
        is_live: isLive,
      }),
    );
  }

  /** Lets the write queue send the held mutation over HTTP. */
  releaseChanges(): void {
    if (this.heldEdit) {
      this.store.dispatch(heldMutationsReleased());
    }
  }

  /** Sends the held operations, unless the write queue has yet to send earlier ones, on which they depend. */
  sendChanges(socket: NoteSocket): void {
    const edit = this.heldEdit;
    const nextEdit = selectQueuedEdits(this.store.getState(), this.noteId).find(
      ({ status }) => status !== 'sent',
    );
    if (edit?.operations && nextEdit?.id === edit.mutationId) {
      socket.sendEdit(edit.operations, version =>
        this.handleAck(edit, version),
      );
    }
  }

  private handleAck(sentEdit: HeldEdit, version: number): void {
    const edit = this.heldEdit;
    if (edit === sentEdit) {
      this.store.dispatch(confirmHeldEdit(this.noteId, version));
    } else if (edit?.mutationId === sentEdit.mutationId) {
      this.holdChanges({ ...edit, base: sentEdit.result });
    }
  }
}
