import { fork, type ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';

import { MINUTE_MS } from '@/core/time/zones';
import type { Queries } from '@/server/routing/queries';

export type Question = { id: number; name: keyof Queries; args: unknown[] };
export type Reply = { id: number; answer?: unknown; failure?: string };
export type Router = ReturnType<typeof openRouter>;

const STUCK_AFTER_MS = 2 * MINUTE_MS;

/** Tests run the sources, and everything else the bundle. */
const PROGRAM = import.meta.filename.endsWith('.ts')
  ? { file: 'router.process.ts', execArgv: ['--import', 'tsx'] }
  : { file: 'server-router.process.js', execArgv: [] };

const ROLES = {
  requests: { matrixAlgorithm: 'select_optimal', threads: 4 },
  // This algorithm is the quicker for one whole row at a time.
  background: { matrixAlgorithm: 'timedistancematrix', threads: 1 },
};

class RouterGone extends Error {}

/** Valhalla in a child process that starts with the first question, and again after a crash. */
export function openRouter(graphDir: string, role: keyof typeof ROLES) {
  const waiting = new Map<number, { child: ChildProcess; settle(reply: Reply | Error): void }>();
  let current: ChildProcess | undefined;
  let lastId = 0;
  let isClosed = false;

  function start(): ChildProcess {
    const { matrixAlgorithm, threads } = ROLES[role];
    const child = fork(join(import.meta.dirname, PROGRAM.file), [graphDir, matrixAlgorithm], {
      execArgv: PROGRAM.execArgv,
      env: { ...process.env, UV_THREADPOOL_SIZE: String(threads) },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    if (role === 'background' && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    function forget() {
      if (current === child) current = undefined;
      for (const question of waiting.values()) {
        if (question.child === child) question.settle(new RouterGone('The router process stopped'));
      }
    }
    child.on('message', (reply: Reply) => waiting.get(reply.id)?.settle(reply));
    return child.on('exit', forget).on('error', forget);
  }

  function send(name: Question['name'], args: unknown[]): Promise<unknown> {
    if (isClosed) return Promise.reject(new Error('These roads are no longer in service'));
    const child = (current ??= start());
    const id = ++lastId;
    return new Promise((resolve, reject) => {
      const watchdog = setTimeout(() => child.kill('SIGKILL'), STUCK_AFTER_MS);
      function settle(reply: Reply | Error) {
        clearTimeout(watchdog);
        waiting.delete(id);
        if (reply instanceof Error) reject(reply);
        else if (reply.failure === undefined) resolve(reply.answer);
        else reject(new Error(`Routing failed: ${reply.failure}`));
      }
      waiting.set(id, { child, settle });
      child.send({ id, name, args } satisfies Question);
    });
  }

  /** Frees the process's memory until the next question. */
  function rest(): void {
    current?.kill('SIGKILL');
    current = undefined;
  }

  return {
    /** Asks once more after a crash, since another question may have been the cause. */
    ask: <Name extends keyof Queries>(name: Name, ...args: Parameters<Queries[Name]>) =>
      send(name, args).catch((error: unknown) => {
        if (error instanceof RouterGone) return send(name, args);
        throw error;
      }) as ReturnType<Queries[Name]>,
    pid: () => current?.pid,
    rest,
    close() {
      isClosed = true;
      rest();
    },
  };
}
