import type { Schemas } from '../api/types';
import { getBackoffDelay } from '../utils/backoff';
import type { Network, SocketConnection } from './DeviceServices';

export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type ServerEvent = Schemas['ServerEvent'];

interface LiveSocketOptions {
  network: Network;
  serverUrl: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** Called when a connection fails, closes or stops answering. */
  onDisconnect: () => void;
  onUnauthorized: () => void;
}

/** The session's WebSocket. While enabled it authenticates, pings, and reconnects with backoff. */
export class LiveSocket {
  private connection: SocketConnection | undefined;
  /** The next ping, the response timeout or the next reconnection; only one applies at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isEnabled = false;

  constructor(private readonly options: LiveSocketOptions) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled !== this.isEnabled) {
      this.isEnabled = isEnabled;
      this.closeConnection();
      this.skipBackoff();
    }
  }

  /** Connects now if the socket is enabled and waiting to reconnect. */
  skipBackoff(): void {
    if (this.isEnabled && !this.connection) {
      this.retryCount = 0;
      this.openConnection();
    }
  }

  private openConnection(): void {
    const { network, serverUrl, token } = this.options;
    this.startResponseTimeout();
    this.connection = network.openSocket(
      `${serverUrl.replace(/^http/, 'ws')}/ws`,
      {
        onOpen: () => this.sendMessage({ type: 'authenticate', token }),
        onMessage: data => this.handleEvent(JSON.parse(data)),
        onClose: code => this.handleClose(code),
      },
    );
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready' || event.type === 'pong') {
      this.retryCount = 0;
      this.startTimer(PING_INTERVAL_MS, () => {
        this.startResponseTimeout();
        this.sendMessage({ type: 'ping' });
      });
    }
    this.options.onEvent(event);
  }

  private handleClose(code: number): void {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.setEnabled(false);
      this.options.onUnauthorized();
    } else {
      this.scheduleReconnection();
    }
  }

  private scheduleReconnection(): void {
    this.closeConnection();
    this.startTimer(getBackoffDelay(this.retryCount++), () =>
      this.openConnection(),
    );
    this.options.onDisconnect();
  }

  private closeConnection(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = undefined;
  }

  private sendMessage(message: Schemas['ClientMessage']): void {
    this.connection?.send(JSON.stringify(message));
  }

  private startResponseTimeout(): void {
    this.startTimer(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnection());
  }

  private startTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, delayMs);
  }
}
