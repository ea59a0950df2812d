import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { findProgram, installFromDebian } from './programs.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** A throwaway PostgreSQL on loopback, with default durability. Installs Debian's where it can. */
export async function startPostgres() {
  if (!findBinaries() && !installFromDebian('postgresql'))
    throw new Error('Install PostgreSQL 15 or later, with initdb on the PATH');
  const binaries = findBinaries();
  const data = mkdtempSync(join(tmpdir(), 'wine-tour-guide-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(data, owner.uid, owner.gid);
  const exec = (program, ...args) =>
    execFileSync(join(binaries, program), ['-D', data, ...args], {
      ...owner,
      cwd: data,
      stdio: 'ignore',
    });

  const port = await freePort();
  exec('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  const options = `-p ${port} -k ${data} -c listen_addresses=127.0.0.1 -c max_connections=300 -c shared_buffers=512MB`;
  exec('pg_ctl', 'start', '-l', join(data, 'log'), '-o', options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    binaries,
    /** As after a crash: no checkpoint, so it recovers from its log. */
    crashAndRestart: () => exec('pg_ctl', 'restart', '-m', 'immediate', '-l', join(data, 'log')),
    stop() {
      exec('pg_ctl', 'stop', '-m', 'immediate');
      rmSync(data, { recursive: true, force: true });
    },
  };
}

export function freePort() {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });
}

function findBinaries() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const initdb =
    findProgram(['initdb']) ??
    versions.map((version) => join(DEBIAN_HOME, version, 'bin/initdb')).findLast(existsSync);
  return initdb && dirname(realpathSync(initdb));
}

function idOf(flag) {
  return Number(execFileSync('id', [flag, 'postgres']));
}
