/** Replaces the global WebSocket, and returns the sockets that are open. */
export function installFakeWebSocket() {
  const openSockets = new Set<FakeWebSocket>();

  class FakeWebSocket {
    onopen?: () => void;
    onmessage?: () => void;
    onclose?: (event: { code: number }) => void;
    sentMessages: string[] = [];

    constructor(readonly url: string) {
      openSockets.add(this);
      void Promise.resolve().then(() => this.onopen?.());
    }

    send(message: string): void {
      this.sentMessages.push(message);
    }

    close(code = 1000): void {
      if (openSockets.delete(this)) this.onclose?.({ code });
    }
  }

  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  return openSockets;
}
