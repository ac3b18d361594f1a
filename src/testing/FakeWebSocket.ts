import type { ServerEvent } from '@/services/RealtimeClient';

/** The client's end of a socket, with methods that play the server's end. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('The app has not opened a WebSocket.');
    return socket;
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  acceptConnection(): void {
    this.onopen?.();
    this.emitEvent({ type: 'heartbeat', server_time: new Date().toISOString() });
  }

  emitEvent(event: ServerEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  dropConnection(code = 1006): void {
    this.onclose?.({ code });
  }
}
