import { MemoryImageStore } from '@/testing/MemoryImageStore';
import { ApiClient } from '../api/ApiClient';
import {
  HEARTBEAT_INTERVAL_MS,
  openSocket,
  RESPONSE_TIMEOUT_MS,
  type Socket,
} from './openSocket';

class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  readyState = FakeWebSocket.OPEN;
  isHalfOpen = false;
  onmessage?: (message: { data: string }) => void;
  onclose?: () => void;

  constructor() {
    webSockets.push(this);
  }

  send(data: string): void {
    if (data === 'ping' && !this.isHalfOpen) {
      this.onmessage?.({ data: '{"type":"pong"}' });
    }
  }

  close(): void {
    this.readyState = FakeWebSocket.CLOSED;
  }
}

const listeners = { onEvent: jest.fn(), onDisconnect: jest.fn() };
let webSockets: FakeWebSocket[];
let api: ApiClient;
let socket: Socket;

const checkConnections = () => api.socketChecks.forEach(check => check());

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  webSockets = [];
  api = new ApiClient('http://localhost', new MemoryImageStore(), jest.fn());
  socket = openSocket(api, '/sync/events', listeners);
  webSockets[0]!.onmessage?.({ data: '{"type":"ready"}' });
  jest.clearAllMocks();
});

afterEach(() => socket.close());

test('an idle connection that answers heartbeats stays open', () => {
  jest.advanceTimersByTime(5 * HEARTBEAT_INTERVAL_MS);

  expect(listeners.onDisconnect).not.toHaveBeenCalled();
});

test('the answer to a heartbeat is not an event', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(listeners.onEvent).not.toHaveBeenCalled();
});

test('a half-open connection is replaced', () => {
  webSockets[0]!.isHalfOpen = true;

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(webSockets).toHaveLength(2);
});

test('a check detects a half-open connection before the next heartbeat', () => {
  webSockets[0]!.isHalfOpen = true;

  checkConnections();
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(listeners.onDisconnect).toHaveBeenCalled();
});

test('a check skips the backoff of a closed connection', () => {
  webSockets[0]!.onclose?.();

  checkConnections();

  expect(webSockets).toHaveLength(2);
});

test('a connection that is half-open before its first message is replaced', () => {
  webSockets[0]!.onclose?.();
  checkConnections();
  webSockets[1]!.isHalfOpen = true;

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(webSockets).toHaveLength(3);
});
