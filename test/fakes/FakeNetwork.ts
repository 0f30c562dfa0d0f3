import type {
  Network,
  SocketConnection,
  SocketListeners,
} from '../../src/services/DeviceServices';

/** A socket with no peer. A test acts as the server by calling `listeners`. */
export class FakeSocket implements SocketConnection {
  readonly url: string;
  readonly listeners: SocketListeners;
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(url: string, listeners: SocketListeners) {
    this.url = url;
    this.listeners = listeners;
  }

  send(data: string) {
    this.sentMessages.push(data);
  }

  close() {
    this.isClosed = true;
  }
}

export class FakeNetwork implements Network {
  readonly sockets: FakeSocket[] = [];
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  subscribeToStatus = (listener: (isConnected: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => {
      this.listeners.delete(listener);
    };
  };

  openSocket = (url: string, listeners: SocketListeners) => {
    const socket = new FakeSocket(url, listeners);
    this.sockets.push(socket);
    return socket;
  };

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
