import { z } from 'zod';

import { sheetFromFeatures, type MapFeature } from '@/server/features/editorial/reading/features';
import { readJson, unusable, type Sheet } from '@/server/features/editorial/reading/sheet';

const IN_DEGREES = /CRS84|4326|4269|4283|4167|7844|4148/;

const degrees = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
const pair = z.tuple([degrees, degrees], z.unknown()).transform(([lng, lat]) => [lng, lat]);
const rings = z.array(z.array(pair));
const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: pair }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(pair).length(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);
const feature = z.object({
  type: z.literal('Feature').optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
  geometry: geometry.nullable().catch(null),
});
const features = z.array(feature.catch({ properties: {}, geometry: null }));
const document = z.union([
  z.object({ features, crs: z.unknown().optional() }),
  feature.required().transform((only) => ({ features: [only], crs: undefined })),
]);

function shapeOf(shape: z.output<typeof geometry> | null): Omit<MapFeature, 'properties'> {
  if (!shape) return {};
  if (shape.type === 'Polygon' || shape.type === 'MultiPolygon') return { outline: shape };
  const [lng = NaN, lat = NaN] = shape.coordinates.flat();
  return { point: { lat, lng } };
}

export function readGeoJson(text: string): Sheet {
  const { data } = document.safeParse(readJson(text));
  if (!data) throw unusable('The file is JSON, but not a GeoJSON FeatureCollection.');
  if (data.crs && !IN_DEGREES.test(JSON.stringify(data.crs))) {
    throw unusable('The file uses a projected coordinate system. Export it in WGS 84 (EPSG:4326).');
  }
  return sheetFromFeatures(
    data.features.map((each) => ({ properties: each.properties, ...shapeOf(each.geometry) })),
  );
}
