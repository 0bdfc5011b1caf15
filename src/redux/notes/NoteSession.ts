import {
  EMPTY_CONTENT,
  findExceededLimit,
  isSameContent,
  type Note,
  type NoteContent,
} from '@/domain/notes/content';
import {
  NoteDocument,
  type DocumentSnapshot,
  type Splice,
  type TextKey,
} from '@/domain/notes/NoteDocument';
import type { AppStore } from '@/app/store';
import type { ApiClient } from '@/services/api/ApiClient';
import { NoteSocket } from '@/services/realtime/NoteSocket';
import { EditBuffer } from './EditBuffer';
import { selectQueuedEdits } from './noteEdits';
import { createNote, noteSelectors } from './notes';

export const SHARED_SEND_DELAY_MS = 50;
export const SOLO_SEND_DELAY_MS = 1000;

export interface NewNote {
  owner: Note['owner'];
  content: NoteContent;
}

/**
 * An open note. The editor starts on a local document made from the cached text, whose edits go to the server's
 * version merge. It moves to the server's document once those have been merged, and stays on it when offline.
 */
export class NoteSession {
  /** The document that the editor shows. */
  document: NoteDocument;
  /** The other people who have the note open. */
  viewerIds: string[] = [];
  /** A new object for each edit by another person. */
  lastRemoteEdit: { editorId: string } | null = null;
  private readonly store: AppStore;
  private readonly api: ApiClient;
  private readonly noteId: string;
  private readonly buffer: EditBuffer;
  private readonly listeners = new Set<() => void>();
  private unsavedNote: NewNote | undefined;
  private serverDocument: NoteDocument | null = null;
  private serverVersion = 0;
  private socket: NoteSocket | null = null;
  private sendTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  /** Given `newNote`, the first change creates the note. */
  constructor(
    { store, api }: { store: AppStore; api: ApiClient },
    noteId: string,
    newNote?: NewNote,
  ) {
    this.store = store;
    this.api = api;
    this.noteId = noteId;
    this.unsavedNote = newNote;
    this.buffer = new EditBuffer(store, noteId);
    this.document = NoteDocument.fromContent(
      this.note ?? newNote?.content ?? EMPTY_CONTENT,
    );
  }

  /** Whether the editor exchanges operations with other people. */
  get isLive(): boolean {
    return this.isOnServerDocument && Boolean(this.socket?.isJoined);
  }

  /** Returns a function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Sends and receives edits until the returned function is called. */
  start(): () => void {
    const unsubscribe = this.store.subscribe(() => this.refreshState());
    this.isStarted = true;
    this.refreshState();
    return () => {
      unsubscribe();
      this.isStarted = false;
      this.leaveServerDocument(null);
      this.cancelSend();
      this.refreshSocket();
    };
  }

  spliceText(key: TextKey, splice: Splice): void {
    const base = this.document.createSnapshot();
    this.document.spliceText(key, splice);
    this.saveChange(base);
  }

  writeContent(fields: Partial<NoteContent>): void {
    const base = this.document.createSnapshot();
    this.document.writeContent(fields);
    this.saveChange(base);
    // An image id must reach the server after the image's upload, which is in the write queue.
    if (fields.image_ids || !this.isStarted) {
      this.buffer.releaseChanges();
    }
  }

  private get note(): Note | undefined {
    return noteSelectors.selectById(this.store.getState(), this.noteId);
  }

  private get isOnServerDocument(): boolean {
    return this.document === this.serverDocument;
  }

  /** A document cannot drop rejected operations, so the session joins again once they have left the queue. */
  private get hasRejectedEdit(): boolean {
    return selectQueuedEdits(this.store.getState(), this.noteId).some(
      ({ status }) => status === 'rejected',
    );
  }

  private saveChange(base: DocumentSnapshot): void {
    const { content } = this.document;
    if (this.unsavedNote) {
      const { owner } = this.unsavedNote;
      this.unsavedNote = undefined;
      this.store.dispatch(createNote(this.noteId, owner, content));
    } else if (content !== base.content) {
      // The version merge compares whole words, so it gets an edit only after a pause in typing.
      if (!this.isLive) {
        this.cancelSend();
      }
      this.holdChanges(this.buffer.heldEdit?.base ?? base);
    }
    this.notifyListeners();
  }

  private holdChanges(base: DocumentSnapshot): void {
    this.buffer.holdChanges({
      base,
      document: this.document,
      hasOperations: this.isOnServerDocument,
      isLive: this.isLive,
    });
  }

  private refreshState(): void {
    // Two people's operations can add up to more than a limit, and the server refuses every edit of such content.
    const content = this.serverDocument?.content;
    if (content && (this.hasRejectedEdit || findExceededLimit(content))) {
      this.leaveServerDocument(null);
    }
    this.refreshSocket();
    this.refreshDocument();
    this.scheduleSend();
    this.notifyListeners();
  }

  private refreshSocket(): void {
    const state = this.store.getState();
    const canJoin =
      this.isStarted &&
      !this.hasRejectedEdit &&
      state.connection.isOnline &&
      noteSelectors.selectServerRecord(state, this.noteId);
    if (canJoin) {
      this.socket ??= this.createSocket();
    } else {
      const socket = this.socket;
      this.socket = null;
      socket?.close();
    }
  }

  private createSocket(): NoteSocket {
    const { userId } = this.store.getState().session;
    return new NoteSocket(this.api, this.noteId, {
      onJoin: (state, version) => this.receiveState(state, version),
      onEdit: (update, version, editorId) => {
        this.serverDocument?.applyUpdate(update);
        this.serverVersion = Math.max(this.serverVersion, version);
        if (editorId !== userId) {
          this.lastRemoteEdit = { editorId };
        }
        this.refreshState();
      },
      onPresence: userIds => {
        this.viewerIds = userIds.filter(id => id !== userId);
        this.notifyListeners();
      },
      onDisconnect: () => this.buffer.releaseChanges(),
    });
  }

  private receiveState(state: Uint8Array, version: number): void {
    this.serverVersion = version;
    if (!this.isOnServerDocument) {
      this.serverDocument = NoteDocument.fromState(state);
    } else if (this.document.isAncestorOf(state)) {
      this.buffer.releaseChanges();
      this.document.applyUpdate(state);
    } else {
      this.leaveServerDocument(NoteDocument.fromState(state));
    }
    this.refreshState();
  }

  /** Keeps the shown document as a local one. */
  private leaveServerDocument(serverDocument: NoteDocument | null): void {
    this.serverDocument = serverDocument;
    this.buffer.releaseChanges();
  }

  private refreshDocument(): void {
    const queuedEdits = selectQueuedEdits(this.store.getState(), this.noteId);
    // A restored version or a resolved conflict is queued without operations.
    if (
      this.isOnServerDocument &&
      queuedEdits.some(({ edit }) => !edit.operations)
    ) {
      this.leaveServerDocument(
        NoteDocument.fromState(this.document.encodeState()),
      );
    }
    const { note, serverDocument } = this;
    const { heldEdit } = this.buffer;
    if (!note || this.isOnServerDocument) {
      return;
    }
    const canUseServerDocument =
      serverDocument &&
      this.socket?.isJoined &&
      this.serverVersion >= note.version &&
      queuedEdits.every(edit => edit.id === heldEdit?.mutationId);

    if (!heldEdit) {
      // Writing to the local document first moves the carets to their indexes in the new text.
      const content = canUseServerDocument ? serverDocument.content : note;
      this.document.writeContent(content);
      this.document = canUseServerDocument ? serverDocument : this.document;
    } else if (
      canUseServerDocument &&
      isSameContent(heldEdit.base.content, serverDocument.content)
    ) {
      const base = serverDocument.createSnapshot();
      serverDocument.writeContent(this.document.content);
      this.document = serverDocument;
      this.holdChanges(base);
    }
  }

  private scheduleSend(): void {
    if (this.buffer.heldEdit && this.store.getState().connection.isOnline) {
      const isShared = this.isLive && this.viewerIds.length > 0;
      this.sendTimer ??= setTimeout(
        () => this.sendChanges(),
        isShared ? SHARED_SEND_DELAY_MS : SOLO_SEND_DELAY_MS,
      );
    }
  }

  private cancelSend(): void {
    clearTimeout(this.sendTimer);
    this.sendTimer = undefined;
  }

  private sendChanges(): void {
    this.cancelSend();
    if (!this.isLive) {
      this.buffer.releaseChanges();
    } else if (this.socket?.canSendEdit) {
      this.buffer.sendChanges(this.socket);
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
