import { Refusal } from '@/core/refusal';
import type { RunningServer } from '@/server/startServer';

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
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
  return address;
}
