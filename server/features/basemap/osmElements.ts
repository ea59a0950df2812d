import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { XMLParser } from 'fast-xml-parser';
import { createOSMStream, OSMTransform } from 'osm-pbf-parser-node';

import type { Box } from '@/core/maps/box';

export type Tags = Record<string, string | undefined>;
type Member = { type: string; ref: number; role: string };
type OsmElement =
  | { type: 'node'; id: number; tags?: Tags; lat: number; lon: number }
  | { type: 'way'; id: number; tags?: Tags; refs: number[] }
  | { type: 'relation'; id: number; tags?: Tags; members: Member[] };

type PbfHeader = { bbox?: Record<'left' | 'bottom' | 'right' | 'top', number> | null };
type XmlElement = Record<'id' | 'lat' | 'lon', string> & {
  tag?: { k: string; v: string }[];
  nd?: { ref: string }[];
  member?: { type: string; ref: string; role: string }[];
};

const NANODEGREES = 1e9;

const isPbf = (path: string) => path.endsWith('.pbf');

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  htmlEntities: true,
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && name !== 'osm',
});

/** The area that a file says it covers, if it says. Costs one block. */
export async function declaredBox(path: string): Promise<Box | undefined> {
  if (!isPbf(path)) return undefined;
  for await (const header of createOSMStream(path)) {
    const { bbox } = header as PbfHeader;
    if (!bbox) break;
    return [bbox.left, bbox.bottom, bbox.right, bbox.top].map((edge) => edge / NANODEGREES) as Box;
  }
  return undefined;
}

/** Every element of an `.osm.pbf` or `.osm` file, a block at a time so that requests get turns. */
export async function eachElement(path: string, take: (element: OsmElement) => void) {
  if (isPbf(path)) {
    return pipeline(
      createReadStream(path),
      new OSMTransform(),
      async (blocks: AsyncIterable<OsmElement[]>) => {
        for await (const block of blocks) block.forEach(take);
      },
    );
  }
  const osm: Record<string, XmlElement[] | undefined> = xml.parse(await readFile(path)).osm;
  for (const type of ['node', 'way', 'relation'] as const) {
    for (const { id, lat, lon, tag = [], nd = [], member = [] } of osm[type] ?? []) {
      take({
        type,
        id: Number(id),
        lat: Number(lat),
        lon: Number(lon),
        tags: Object.fromEntries(tag.map(({ k, v }) => [k, v])),
        refs: nd.map(({ ref }) => Number(ref)),
        members: member.map((part) => ({ ...part, ref: Number(part.ref) })),
      });
    }
  }
}
