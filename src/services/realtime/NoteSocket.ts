import type { ApiClient } from '../api/ApiClient';
import type { EntityRecord } from '../api/types';
import type { Write } from '@/redux/sync/writes';
import { openSocket, type Socket } from './openSocket';

const PRESENCE_INTERVAL_MS = 15_000;
export const ACK_TIMEOUT_MS = 5000;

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
  private readonly ackResolvers = new Map<
    string,
    (note: Note | null) => void
  >();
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

  /** Resolves with the merged note, or with null if no `ack` arrives. */
  async sendEdit({ id, request }: Write): Promise<Note | null> {
    if (!this.isJoined) {
      return null;
    }
    const timer = setTimeout(() => this.handleDisconnect(), ACK_TIMEOUT_MS);
    const note = await new Promise<Note | null>(resolve => {
      this.ackResolvers.set(id, resolve);
      this.socket.send({
        type: 'edit',
        mutation_id: id,
        ...(request.body as object),
      });
    });
    clearTimeout(timer);
    this.ackResolvers.delete(id);
    return note;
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
        return event.mutation_id
          ? this.ackResolvers.get(event.mutation_id)?.(event.note)
          : this.listeners.onJoin(event.note);
    }
  }

  private handleDisconnect(): void {
    this.isJoined = false;
    this.ackResolvers.forEach(resolve => resolve(null));
    this.listeners.onPresence([]);
  }
}
