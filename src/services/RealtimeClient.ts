import type { Schemas } from '@/api/types';
import { SECOND_MS } from '@/utils/time';

export type ServerEvent = Schemas['ServerEvent'];
/** `connecting` is the first attempt after `start`. Retries stay `disconnected`. */
export type SocketStatus = 'stopped' | 'connecting' | 'connected' | 'disconnected';

interface RealtimeOptions {
  apiUrl: string;
  getToken: () => string;
  onStatusChange: (status: SocketStatus) => void;
  onUnauthorized: () => void;
}

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
// The server sends a heartbeat every 20 seconds.
const SILENCE_TIMEOUT_MS = 45 * SECOND_MS;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps one socket to `/ws` open between `start` and `stop`, with exponential backoff. */
export class RealtimeClient {
  private socket: WebSocket | null = null;
  private isAuthenticated = false;
  private pairCodes: string[] = [];
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  /** The silence timeout while a socket exists, and the retry delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(event: ServerEvent) => void>();

  constructor(private readonly options: RealtimeOptions) {}

  start(): void {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.options.onStatusChange('connecting');
    this.openSocket();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.closeSocket();
    this.options.onStatusChange('stopped');
  }

  subscribeToPairs(pairCodes: string[]): void {
    this.pairCodes = pairCodes;
    if (this.isAuthenticated) this.sendMessage({ type: 'subscribe', pairs: pairCodes });
  }

  /** Returns a function that removes `listener`. */
  addListener(listener: (event: ServerEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private openSocket(): void {
    const socket = new WebSocket(`${this.options.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () =>
      this.sendMessage({ type: 'authenticate', token: this.options.getToken() });
    socket.onmessage = (message) => this.handleEvent(JSON.parse(message.data));
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
    this.setTimer(() => this.scheduleRetry(), CONNECTION_TIMEOUT_MS);
  }

  private closeSocket(): void {
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.isAuthenticated = false;
  }

  private handleEvent(event: ServerEvent): void {
    this.setTimer(() => this.scheduleRetry(), SILENCE_TIMEOUT_MS);
    if (!this.isAuthenticated) {
      this.isAuthenticated = true;
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.subscribeToPairs(this.pairCodes);
      this.options.onStatusChange('connected');
    }
    this.listeners.forEach((listener) => listener(event));
  }

  private handleClose(code: number): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) this.options.onUnauthorized();
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    this.closeSocket();
    this.options.onStatusChange('disconnected');
    this.setTimer(() => this.openSocket(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendMessage(message: Schemas['ClientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }
}
