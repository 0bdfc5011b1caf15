import type { ApiClient } from '../api/ApiClient';
import { getBackoffDelayMs } from '../backoff';

interface SocketListeners<Event> {
  /** Receives `ready` after each connection, and then the server's events. */
  onEvent(event: Event | { type: 'ready' }): void;
  onDisconnect(): void;
}

export interface Socket {
  /** Sends `message` if the socket is connected, and otherwise drops it. */
  send(message: object): void;
  close(): void;
}

/** Opens an authenticated WebSocket that reconnects with backoff until it is closed. */
export function openSocket<Event extends { type: string }>(
  api: ApiClient,
  path: string,
  listeners: SocketListeners<Event>,
): Socket {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = new WebSocket(api.baseUrl.replace(/^http/, 'ws') + path);
    socket.onopen = () => socket.send(JSON.stringify({ token: api.token }));
    socket.onmessage = message => {
      failureCount = 0;
      listeners.onEvent(JSON.parse(message.data));
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(
        connectSocket,
        getBackoffDelayMs(failureCount++),
      );
      listeners.onDisconnect();
    };
  }

  connectSocket();
  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(message));
      }
    },
    close() {
      clearTimeout(reconnectTimer);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
