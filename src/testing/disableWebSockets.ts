class UnconnectedWebSocket {
  static latestSocket: UnconnectedWebSocket;
  onmessage?: (message: { data: string }) => void;

  constructor() {
    UnconnectedWebSocket.latestSocket = this;
  }

  send(): void {}

  close(): void {}
}

/** Makes every WebSocket stay unconnected, so that the server's signals start no sync cycle. */
export function disableWebSockets(): void {
  Object.assign(globalThis, { WebSocket: UnconnectedWebSocket });
}

/** Delivers `event` to the socket that was opened last. */
export function deliverSocketEvent(event: object): void {
  UnconnectedWebSocket.latestSocket.onmessage?.({
    data: JSON.stringify(event),
  });
}
