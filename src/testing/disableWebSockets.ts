class UnconnectedWebSocket {
  close(): void {}
}

/** Makes every WebSocket stay unconnected, so that the server's signals start no sync cycle. */
export function disableWebSockets(): void {
  Object.assign(globalThis, { WebSocket: UnconnectedWebSocket });
}
