import type { ApiClient } from '../api/ApiClient';
import { getBackoffDelayMs } from '../backoff';

export const HEARTBEAT_INTERVAL_MS = 30_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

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
  /** Runs the next heartbeat, its timeout or the next connection attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connectSocket(): void {
    setTimer(checkConnection, HEARTBEAT_INTERVAL_MS);
    socket = new WebSocket(api.baseUrl.replace(/^http/, 'ws') + path);
    socket.onopen = () => socket.send(JSON.stringify({ token: api.token }));
    socket.onmessage = message => {
      failureCount = 0;
      setTimer(checkConnection, HEARTBEAT_INTERVAL_MS);
      const event = JSON.parse(message.data);
      if (event.type !== 'pong') {
        listeners.onEvent(event);
      }
    };
    socket.onclose = handleDisconnect;
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleDisconnect(): void {
    closeSocket();
    setTimer(connectSocket, getBackoffDelayMs(failureCount++));
    listeners.onDisconnect();
  }

  /** Tests the connection, or retries it, now. */
  function checkConnection(): void {
    switch (socket.readyState) {
      case WebSocket.OPEN:
        setTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
        return socket.send('ping');
      case WebSocket.CONNECTING:
        return setTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
      default:
        closeSocket();
        return connectSocket();
    }
  }

  api.socketChecks.add(checkConnection);
  connectSocket();
  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(message));
      }
    },
    close() {
      api.socketChecks.delete(checkConnection);
      closeSocket();
    },
  };
}
