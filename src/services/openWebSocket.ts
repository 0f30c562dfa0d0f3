import type { SocketConnection, SocketListeners } from './DeviceServices';

const ABNORMAL_CLOSURE_CODE = 1006;

/** Implements `Network.openSocket` with the runtime's standard WebSocket. */
export function openWebSocket(
  url: string,
  listeners: SocketListeners,
): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = event =>
    listeners.onClose(event.code ?? ABNORMAL_CLOSURE_CODE);

  return {
    send: data => socket.send(data),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
