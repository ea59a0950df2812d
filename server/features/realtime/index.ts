import type { WebSocket } from 'ws';
import { z } from 'zod';

import { EVENTS_PATH, SOCKET_SIGNED_OUT, type SocketMessage } from '@/core/api/events';
import type { Context } from '@/server/context';
import type { Feature } from '@/server/feature';
import { accessChanged, userForToken } from '@/server/features/accounts/sessions';
import { liveEvents } from '@/server/features/realtime/sendEvent';

const GREETING_DEADLINE_MS = 10_000;
const PING_EVERY_MS = 30_000;
const CLOSE_AND_RECONNECT = 1012;

const greeting = z.object({ token: z.string() });

export const realtime: Feature = {
  routes: [],
  plugin: (ctx) => async (app) => {
    /** Sockets under their user's id, and also under their role. */
    const listeners = new Map<string, Set<WebSocket>>();
    const socketsOf = (keys: string[]) =>
      new Set(keys.flatMap((key) => [...(listeners.get(key) ?? [])]));

    ctx.broadcasts.on(liveEvents, ({ userIds, roles, event }) => {
      for (const socket of socketsOf([...userIds, ...roles])) send(socket, event);
    });
    ctx.broadcasts.on(accessChanged, (userId) => {
      for (const socket of socketsOf([userId])) socket.close(CLOSE_AND_RECONNECT);
    });
    ctx.broadcasts.onGap(() => {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_AND_RECONNECT);
    });

    app.get(EVENTS_PATH, { websocket: true, schema: { hide: true } }, async (socket) => {
      const user = await readGreeting(ctx, socket);
      if (!user) return socket.close(SOCKET_SIGNED_OUT);
      if (socket.readyState !== socket.OPEN) return;
      for (const key of user.role ? [user.id, user.role] : [user.id]) {
        const sockets = listeners.get(key) ?? new Set();
        listeners.set(key, sockets.add(socket));
        socket.once(
          'close',
          () => sockets.delete(socket) && sockets.size === 0 && listeners.delete(key),
        );
      }
      dropWhenSilent(socket);
      send(socket, { type: 'ready' });
    });
  },
};

/** The first message carries the token. A socket that stays silent is dropped, and may try again. */
async function readGreeting(ctx: Context, socket: WebSocket) {
  const deadline = setTimeout(() => socket.terminate(), GREETING_DEADLINE_MS);
  const message = await new Promise((resolve) =>
    socket.once('message', resolve).once('close', resolve),
  );
  clearTimeout(deadline);
  return userForToken(ctx, tokenIn(String(message)));
}

function tokenIn(message: string): string {
  try {
    return greeting.parse(JSON.parse(message)).token;
  } catch {
    return '';
  }
}

/** Phones lose signal without closing anything. */
function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_EVERY_MS);
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(timer));
}

function send(socket: WebSocket, message: SocketMessage): void {
  socket.send(JSON.stringify(message));
}
