import type { EventSubscription, ServerEvent } from './endpoints.generated';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 seconds. */
const SILENCE_TIMEOUT_MS = 60_000;

interface EventStreamOptions extends EventSubscription {
  apiUrl: string;
  signal: AbortSignal;
  onEvent: (event: ServerEvent) => void;
}

/** Reads one WebSocket connection. Resolves when it closes, times out or is aborted. */
export function readEventStream({
  apiUrl,
  token,
  signal,
  onEvent,
}: EventStreamOptions): Promise<void> {
  return new Promise(resolve => {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    let timer = setTimeout(closeStream, CONNECTION_TIMEOUT_MS);

    // A dead connection never completes the closing handshake, so this does not wait for it.
    function closeStream(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', closeStream);
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores `close` while it is still connecting.
      socket.onopen = () => socket.close();
      socket.close();
      resolve();
    }

    signal.addEventListener('abort', closeStream);
    socket.onclose = closeStream;
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = message => {
      clearTimeout(timer);
      timer = setTimeout(closeStream, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(message.data));
    };
  });
}
