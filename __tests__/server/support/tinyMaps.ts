import { randomUUID } from 'node:crypto';

import { uploadRoadFile } from '@/core/api/roadsStaff';
import { moveBy, type Position } from '@/core/geo/distance';
import type { Context } from '@/server/context';
import { onlyRow } from '@/server/db/database';
import { clips, type ClipRow } from '@/server/db/schema/catalogue';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';
import { importUploads } from '@/server/features/roads/files';

import type { TestServer } from './testServer';

/** Kilometres east and north of a map's corner. Roads meet where they share a point. */
export type Point = [eastKm: number, northKm: number];
export type Road = { through: Point[]; tags?: Record<string, string> };

export const NEW_ZEALAND = { lat: -41.55, lng: 173.8 };
export const CALIFORNIA = { lat: 38.3, lng: -122.4 };

let lastId = 0;

export function place([eastKm, northKm]: Point, corner: Position = NEW_ZEALAND): Position {
  return moveBy(corner, northKm * 1000, eastKm * 1000);
}

/** OpenStreetMap XML. A road is a two-way secondary unless its tags say otherwise. */
export function drawMap(roads: Road[], corner?: Position): string {
  const points = new Map(
    roads.flatMap(({ through }) => through).map((point) => [String(point), { point, id: 0 }]),
  );
  const nodes = [...points.values()].map((node) => {
    const { lat, lng } = place(node.point, corner);
    node.id = ++lastId;
    return `<node id="${node.id}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"/>`;
  });
  const ways = roads.flatMap(({ through, tags }) => [
    `<way id="${++lastId}">`,
    ...through.map((point) => `<nd ref="${points.get(String(point))?.id}"/>`),
    ...Object.entries({ highway: 'secondary', ...tags }).map(
      ([k, v]) => `<tag k="${k}" v="${v}"/>`,
    ),
    '</way>',
  ]);
  return ['<osm version="0.6">', ...nodes, ...ways, '</osm>'].join('\n');
}

/** Uploads as an editor, and waits for the import. */
export async function uploadRoads(
  server: TestServer,
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
) {
  const editor = await server.signIn({ role: 'editor' });
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  const { id } = await editor.call(uploadRoadFile, { form });
  await importUploads.run(server.ctx);
  return id;
}

export function addClipAt(
  ctx: Context,
  regionId: string,
  point: Point,
  fields: Partial<ClipRow> = {},
) {
  const { lat: triggerLat, lng: triggerLng } = place(point);
  const id = fields.id ?? randomUUID();
  const clip = {
    id,
    regionId,
    triggerLat,
    triggerLng,
    title: id,
    kind: 'roadside',
    topic: 'history',
    durationS: 40,
    audioKey: `audio/${id}.mp3`,
    audioBytes: 1,
    audioMd5: '0',
    narratorName: 'Test Voice',
    narratorRole: 'Guide',
  } as const;
  return changeCatalogue(ctx, async (tx) =>
    onlyRow(
      await tx
        .insert(clips)
        .values({ ...clip, ...fields })
        .returning(),
    ),
  );
}
