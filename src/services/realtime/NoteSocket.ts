import type { ApiClient } from '../api/ApiClient';
import type { EntityRecord } from '../api/types';
import { openSocket, type Socket } from './openSocket';

const PRESENCE_INTERVAL_MS = 15_000;

type Note = EntityRecord<'notes'>;

export type NoteEvent =
  | { type: 'ready' }
  | { type: 'presence'; user_ids: string[] }
  | { type: 'edit'; note: Note }
  | { type: 'ack'; mutation_id: string | null; note: Note };

interface NoteSocketListeners {
  onJoin(note: Note): void;
  onEdit(note: Note): void;
  onPresence(userIds: string[]): void;
}

/** The protocol of a note's WebSocket: `join`, `presence`, `edit` and `ack`. */
export class NoteSocket {
  private readonly listeners: NoteSocketListeners;
  private readonly socket: Socket;
  private readonly presenceTimer: ReturnType<typeof setInterval>;
  private isJoined = false;

  constructor(api: ApiClient, noteId: string, listeners: NoteSocketListeners) {
    this.listeners = listeners;
    this.socket = openSocket<NoteEvent>(api, `/notes/${noteId}/live`, {
      onEvent: event => this.handleEvent(event),
      onDisconnect: () => this.handleDisconnect(),
    });
    this.presenceTimer = setInterval(
      () => this.socket.send({ type: this.isJoined ? 'presence' : 'join' }),
      PRESENCE_INTERVAL_MS,
    );
  }

  close(): void {
    clearInterval(this.presenceTimer);
    this.socket.close();
    this.handleDisconnect();
  }

  private handleEvent(event: NoteEvent): void {
    switch (event.type) {
      case 'ready':
        return this.socket.send({ type: 'join' });
      case 'presence':
        return this.listeners.onPresence(event.user_ids);
      case 'edit':
        return this.listeners.onEdit(event.note);
      case 'ack':
        this.isJoined = true;
        return this.listeners.onJoin(event.note);
    }
  }

  private handleDisconnect(): void {
    this.isJoined = false;
    this.listeners.onPresence([]);
  }
}
