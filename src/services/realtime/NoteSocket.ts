import { toByteArray } from 'base64-js';
import type { ApiClient } from '../api/ApiClient';
import type { Schemas } from '../api/types';
import { openSocket, type Socket } from './openSocket';

const PRESENCE_INTERVAL_MS = 15_000;
export const ACK_TIMEOUT_MS = 5000;

interface EditEvent {
  type: 'edit';
  update: string;
  version: number;
  editor_id: string;
}

export type NoteEvent =
  | { type: 'ready' }
  | { type: 'presence'; user_ids: string[] }
  | { type: 'ack'; version: number; state: string | null }
  | EditEvent;

interface NoteSocketListeners {
  onJoin(state: Uint8Array, version: number): void;
  onEdit(update: Uint8Array, version: number, editorId: string): void;
  onPresence(userIds: string[]): void;
  onDisconnect(): void;
}

/** The protocol of a note's WebSocket: `join`, `presence`, `edit` and `ack`. */
export class NoteSocket {
  isJoined = false;
  private readonly api: ApiClient;
  private readonly noteId: string;
  private readonly listeners: NoteSocketListeners;
  private readonly presenceTimer: ReturnType<typeof setInterval>;
  private socket: Socket;
  private ackTimer: ReturnType<typeof setTimeout> | undefined;
  private onEditAck: ((version: number) => void) | null = null;
  /** The edits that arrived before the `ack` of `join`, whose state may lack them. */
  private earlyEdits: EditEvent[] = [];

  constructor(api: ApiClient, noteId: string, listeners: NoteSocketListeners) {
    this.api = api;
    this.noteId = noteId;
    this.listeners = listeners;
    this.socket = this.connectSocket();
    this.presenceTimer = setInterval(
      () => this.isJoined && this.socket.send({ type: 'presence' }),
      PRESENCE_INTERVAL_MS,
    );
  }

  /** One edit is in flight at a time. */
  get canSendEdit(): boolean {
    return this.isJoined && !this.onEditAck;
  }

  /** Calls `onAck` with the note's new version number, unless the socket disconnects first. */
  sendEdit(
    operations: Schemas['NoteOperations'],
    onAck: (version: number) => void,
  ): void {
    this.onEditAck = onAck;
    this.ackTimer = setTimeout(() => this.reconnectSocket(), ACK_TIMEOUT_MS);
    this.socket.send({ type: 'edit', ...operations });
  }

  close(): void {
    clearInterval(this.presenceTimer);
    this.socket.close();
    this.handleDisconnect();
  }

  private connectSocket(): Socket {
    return openSocket<NoteEvent>(this.api, `/notes/${this.noteId}/live`, {
      onEvent: event => this.handleEvent(event),
      onDisconnect: () => this.handleDisconnect(),
    });
  }

  private reconnectSocket(): void {
    this.socket.close();
    this.socket = this.connectSocket();
    this.handleDisconnect();
  }

  private handleEvent(event: NoteEvent): void {
    switch (event.type) {
      case 'ready':
        return this.socket.send({ type: 'join' });
      case 'presence':
        return this.listeners.onPresence(event.user_ids);
      case 'edit':
        return this.handleEdit(event);
      case 'ack':
        return event.state
          ? this.handleJoin(event.state, event.version)
          : this.takeAckCallback()?.(event.version);
    }
  }

  private handleJoin(state: string, version: number): void {
    this.isJoined = true;
    this.listeners.onJoin(toByteArray(state), version);
    this.earlyEdits.splice(0).forEach(edit => this.handleEdit(edit));
  }

  private handleEdit(edit: EditEvent): void {
    if (this.isJoined) {
      const update = toByteArray(edit.update);
      this.listeners.onEdit(update, edit.version, edit.editor_id);
    } else {
      this.earlyEdits.push(edit);
    }
  }

  private handleDisconnect(): void {
    const wasJoined = this.isJoined;
    this.isJoined = false;
    this.earlyEdits = [];
    this.takeAckCallback();
    this.listeners.onPresence([]);
    if (wasJoined) {
      this.listeners.onDisconnect();
    }
  }

  private takeAckCallback(): typeof this.onEditAck {
    const onEditAck = this.onEditAck;
    this.onEditAck = null;
    clearTimeout(this.ackTimer);
    return onEditAck;
  }
}
