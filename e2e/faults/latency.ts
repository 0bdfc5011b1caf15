import { setTimeout } from 'node:timers/promises';
import NodeWebSocket from 'ws';
import type { ApiClient } from '@/services/api/ApiClient';

/** Returns a function that runs each callback after a delay of its own, in the order of the calls. */
function createDelayQueue(getDelayMs: () => number) {
  let lastDelivery: Promise<unknown> = Promise.resolve();
  return (callback: () => void) => {
    lastDelivery = Promise.all([lastDelivery, setTimeout(getDelayMs())]).then(
      callback,
    );
  };
}

/** Installs a global `WebSocket` that delays each message, in both directions. */
export function delayWebSockets(getDelayMs: () => number) {
  const network = { dropsIncomingMessages: false };
  class DelayedWebSocket {
    static readonly OPEN = NodeWebSocket.OPEN;
    onopen?: () => void;
    onmessage?: (message: { data: unknown }) => void;
    onclose?: () => void;
    private readonly socket: NodeWebSocket;
    private readonly delaySending = createDelayQueue(getDelayMs);

    constructor(url: string) {
      const delayReceipt = createDelayQueue(getDelayMs);
      this.socket = new NodeWebSocket(url);
      this.socket.onopen = () => this.onopen?.();
      this.socket.onmessage = message =>
        network.dropsIncomingMessages ||
        delayReceipt(() => this.onmessage?.(message));
      this.socket.onclose = () => delayReceipt(() => this.onclose?.());
      // A close event follows each error.
      this.socket.onerror = () => {};
    }

    get readyState(): number {
      return this.socket.readyState;
    }

    send(text: string): void {
      this.delaySending(() => this.socket.send(text));
    }

    /** Drops the messages that are still delayed. */
    close(): void {
      this.socket.terminate();
    }
  }
  Object.assign(globalThis, { WebSocket: DelayedWebSocket });
  return network;
}

/** Delays each request of `api`, and its response. */
export function delayRequests(api: ApiClient, getDelayMs: () => number): void {
  const sendRequest = api.sendRequest.bind(api);
  api.sendRequest = async (...parameters) => {
    await setTimeout(getDelayMs());
    return sendRequest(...parameters).finally(() => setTimeout(getDelayMs()));
  };
}
