import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

const CELLS_PER_DEGREE = 50;
const CHUNK_BYTES = 64 * 1024;

type Element = { lat?: number; lon?: number; refs?: unknown; tags?: { highway?: string } };

/** The grid cells, about 2 km wide, that an OpenStreetMap file touches. Throws if it is of no use. */
export async function readFootprint(name: string, bytes: Buffer): Promise<number[]> {
  const cells = new Set<number>();
  let hasRoads = false;
  function take({ lat, lon, refs, tags }: Element) {
    if (refs && tags?.highway) hasRoads = true;
    if (lat === undefined || lon === undefined || Number.isNaN(lat + lon)) return;
    const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
    cells.add(row * 360 * CELLS_PER_DEGREE + Math.floor((lon + 180) * CELLS_PER_DEGREE));
  }
  await (name.endsWith('.pbf') ? scanPbf : scanXml)(bytes, take).catch(() => {
    throw new Error('It is damaged, or not an OpenStreetMap extract');
  });
  if (!hasRoads || cells.size === 0) throw new Error('It holds no OpenStreetMap roads');
  return [...cells];
}

async function* inChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield bytes.subarray(at, at + CHUNK_BYTES);
    await yieldToRequests();
  }
}

function scanPbf(bytes: Buffer, take: (element: Element) => void): Promise<void> {
  const parser = new OSMTransform({ withTags: { node: false, way: ['highway'], relation: false } });
  return pipeline(inChunks(bytes), parser, async (blocks: AsyncIterable<Element[]>) => {
    for await (const block of blocks) block.forEach(take);
  });
}

/** Only a glance at positions and road tags: the builder is the judge of the XML itself. */
async function scanXml(bytes: Buffer, take: (element: Element) => void): Promise<void> {
  let unfinished = '';
  for await (const chunk of inChunks(bytes)) {
    const tags = (unfinished + chunk.toString('latin1')).split('<');
    unfinished = tags.pop()?.slice(0, CHUNK_BYTES) ?? '';
    for (const tag of tags) {
      const number = (name: string) => Number(tag.split(`${name}=`)[1]?.split(/["']/)[1]);
      if (tag.startsWith('node')) take({ lat: number('lat'), lon: number('lon') });
      else if (/^tag\s.*k=["']highway["']/.test(tag)) take({ refs: [], tags: { highway: tag } });
    }
  }
}
