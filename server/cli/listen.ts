import { Refusal } from '@/core/refusal';
import type { RunningServer } from '@/server/startServer';

// Under the 30 seconds that supervisors usually allow.
const STOP_DEADLINE_MS = 25_000;
const IDLE_SWEEP_MS = 100;

/** Listens until a signal asks for a clean stop. Resolves with the address. */
export async function listen(server: RunningServer, host: string, port: number): Promise<string> {
  const address = await server.app.listen({ host, port }).catch(async (error: Error) => {
    await server.stop();
    throw new Refusal(
      409,
      'cannotListen',
      `Cannot listen on ${host}:${port} (${error.message}). Choose another port.`,
    );
  });
  let isStopping = false;
  async function stop() {
    if (isStopping) return;
    isStopping = true;
    server.ctx.log.info('stopping');
    setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
    // A kept-alive connection would otherwise outlast its last answer by over a minute.
    setInterval(() => server.app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    await server.stop();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return address;
}
