import { EVENTS_PATH, SOCKET_SIGNED_OUT, type SocketMessage } from '@/core/api/events';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

type Socket = {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
};

type LiveSocketOptions = {
  baseUrl: string;
  token: string;
  open: (url: string) => Socket;
  onMessage: (message: SocketMessage) => void;
};

/** Keeps one authenticated socket open, with jittered backoff, until the returned function is called. */
export function keepSocketOpen({ baseUrl, token, open, onMessage }: LiveSocketOptions): () => void {
  let socket: Socket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let wanted = true;

  function connect() {
    socket = open(baseUrl.replace(/^http/, 'ws') + EVENTS_PATH);
    // Sent as a message because a token in the address would end up in proxy logs.
    socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
    socket.addEventListener('message', ({ data }) => {
      failures = 0;
      onMessage(JSON.parse(String(data)));
    });
    socket.addEventListener('close', ({ code }) => {
      if (!wanted || code === SOCKET_SIGNED_OUT) return;
      const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      retry = setTimeout(connect, delay * (0.5 + Math.random() / 2));
    });
  }

  connect();
  return () => {
    wanted = false;
    clearTimeout(retry);
    socket.close();
  };
}
