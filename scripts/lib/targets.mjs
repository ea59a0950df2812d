import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { ROOT, setUp } from './run.mjs';

const DIST = join(ROOT, 'dist');
const MAP_WORKER = 'maplibre-gl-worker.mjs';
const SHARED_SOURCES = ['core', 'package-lock.json', 'scripts/lib/targets.mjs'];

const TARGETS = {
  server: { sources: ['server'], build: buildServer },
  app: {
    sources: [
      'app',
      'assets',
      'components',
      'constants',
      'hooks',
      'i18n',
      'public',
      'services',
      'stores',
      'index.ts',
      'app.config.ts',
      'metro.config.cjs',
    ],
    build() {
      setUp(
        'Building the app (about a minute)',
        'expo',
        ['export', '--platform', 'web', '--output-dir', 'dist/app'],
        {
          env: { WEB_BASE_PATH: '/app' },
          stdio: ['ignore', 'ignore', 2],
        },
      );
      // MapLibre fetches its worker by address, so the bundler never sees it.
      copyFileSync(
        join(ROOT, 'node_modules/maplibre-gl/dist', MAP_WORKER),
        join(DIST, 'app', MAP_WORKER),
      );
      compress('dist/app');
    },
  },
  console: {
    sources: ['console'],
    build() {
      setUp('Building the staff console', 'vite', ['build', 'console', '--logLevel', 'error']);
      compress('dist/console');
    },
  },
};

/** Builds those of the named targets whose sources changed since their last build. */
export async function build(names = Object.keys(TARGETS)) {
  for (const name of names) {
    const stamp = join(DIST, `.${name}.stamp`);
    const hash = createHash('sha256');
    for (const file of [...SHARED_SOURCES, ...TARGETS[name].sources].flatMap(filesIn)) {
      hash.update(file.slice(ROOT.length)).update(readFileSync(file));
    }
    const sources = hash.digest('hex');
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) continue;
    mkdirSync(DIST, { recursive: true });
    await TARGETS[name].build();
    writeFileSync(stamp, sources);
  }
}

/** Each `*.process.ts` is a program of its own that the server forks: `dist/server-<name>.process.js`. */
async function buildServer() {
  const esbuild = await import('esbuild');
  const processes = filesIn('server').filter((file) => file.endsWith('.process.ts'));
  for (const old of readdirSync(DIST)) if (old.startsWith('server-')) rmSync(join(DIST, old));
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli/main.ts', ...processes].map((file) => ({
      in: file,
      out: `server-${basename(file, '.ts')}`,
    })),
    chunkNames: 'server-[name]-[hash]',
    outdir: DIST,
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
}

function compress(folder) {
  for (const file of filesIn(folder).filter((name) => /\.(m?js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

function filesIn(path) {
  const full = join(ROOT, path);
  if (!existsSync(full)) return [];
  return statSync(full).isDirectory()
    ? readdirSync(full)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [full];
}
