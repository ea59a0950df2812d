import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { HOUR_MS } from '@/core/time/zones';
import { dependencies } from '@/package.json';
import { PLATFORM_PROBLEM, runBuilder } from '@/server/routing/binaries';
import { graphFiles, SPEED_TABLE, valhallaConfig } from '@/server/routing/config';
import { countriesXml } from '@/server/routing/drivingSide';
import { isSimplifiedName, withOwnIds } from '@/server/routing/simplified';

export type RoadSource = { name: string; sha256: string; read(): Promise<Readable> };
export type BuildOptions = { signal?: AbortSignal; onProgress?: (percent: number) => void };

/** How far along the builder is when it logs the end of each stage. */
const PERCENT_AFTER = {
  ParseWays: 25,
  ParseNodes: 50,
  BuildLocalTiles: 60,
  Enhance: 70,
  FormTilesInNewLevel: 85,
  Validate: 95,
};

/** The folder of the graph of these files, named by their content and built only if it is missing. */
export async function ensureGraph(root: string, sources: RoadSource[], options: BuildOptions = {}) {
  if (PLATFORM_PROBLEM) throw new Error(PLATFORM_PROBLEM);
  const sorted = sources.toSorted((a, b) => a.sha256.localeCompare(b.sha256));
  const recipe = [
    sorted.map(({ name, sha256 }) => [sha256, isSimplifiedName(name)]),
    [dependencies['@valhallajs/valhallajs'], valhallaConfig(''), SPEED_TABLE, countriesXml()],
  ];
  const version = createHash('sha256').update(JSON.stringify(recipe)).digest('hex').slice(0, 16);
  const graphDir = join(root, version);
  if (existsSync(graphDir)) return graphDir;

  await mkdir(root, { recursive: true });
  const workDir = await mkdtemp(join(root, 'building-'));
  try {
    await build(workDir, sorted, options);
    // Another process on the same disk may have finished the same graph first.
    if (!existsSync(graphDir)) await rename(join(workDir, 'graph'), graphDir);
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
  return graphDir;
}

/** Spares what is recent, which another process on the same disk may be building or about to use. */
export async function removeOtherGraphs(graphDir: string): Promise<void> {
  const root = dirname(graphDir);
  for (const name of await readdir(root)) {
    const changedAt = (await stat(join(root, name))).mtimeMs;
    if (name !== basename(graphDir) && changedAt < Date.now() - HOUR_MS) {
      await rm(join(root, name), { recursive: true, force: true });
    }
  }
}

async function build(workDir: string, sources: RoadSource[], { signal, onProgress }: BuildOptions) {
  const graphDir = join(workDir, 'graph');
  const config = valhallaConfig(graphDir);
  const files = graphFiles(graphDir);
  await mkdir(files.extracts, { recursive: true });
  await writeFile(files.speeds, JSON.stringify(SPEED_TABLE));

  const countries = join(workDir, 'countries.osm');
  await writeFile(countries, countriesXml());
  await runBuilder('valhalla_build_admins', config, [countries], { signal });

  const inputs: string[] = [];
  for (const [index, { name, sha256, read }] of sources.entries()) {
    const path = join(files.extracts, `${sha256}${name.endsWith('.pbf') ? '.osm.pbf' : '.osm'}`);
    const content = await read();
    await writeFile(
      path,
      isSimplifiedName(name) ? withOwnIds(await text(content), index) : content,
    );
    inputs.push(path);
  }
  await runBuilder('valhalla_build_tiles', config, inputs, {
    signal,
    onLine(line) {
      const stage = Object.entries(PERCENT_AFTER).find(([name]) => line.includes(`::${name} took`));
      if (stage) onProgress?.(stage[1]);
    },
  });
  await rm(files.countries);
}
