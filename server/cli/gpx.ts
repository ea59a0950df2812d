import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

import { latitude, longitude } from '@/core/api/fields';
import type { Fix } from '@/core/engine/types';
import { Refusal } from '@/core/refusal';

const LISTS = ['trk', 'trkseg', 'trkpt'];
const decimal = z.string().min(1).transform(Number);
/** A time with no offset is UTC in GPX, where JavaScript would read it as local. */
const utcTime = z
  .string()
  .transform((text) => Date.parse(/(Z|[+-]\d\d:?\d\d)$/i.test(text) ? text : `${text}Z`))
  .pipe(z.number());

const trackPoint = z.object({
  lat: decimal.pipe(latitude),
  lon: decimal.pipe(longitude),
  time: utcTime,
  speed: decimal.pipe(z.number()).optional().catch(undefined),
});

const segment = z.object({ trkpt: z.array(z.unknown()) }).catch({ trkpt: [] });
const track = z.object({ trkseg: z.array(segment) }).catch({ trkseg: [] });
const document = z.object({ gpx: z.object({ trk: z.array(track) }) });

/** The timed track points of a GPX recording, in order. `name` is for messages. */
export function readGpx(xml: string, name: string): Fix[] {
  const refuse = (problem: string) => new Refusal(400, 'badTrace', `${name} ${problem}`);
  const validity = XMLValidator.validate(xml);
  if (validity !== true) {
    throw refuse(`is not a GPX file. Line ${validity.err.line}: ${validity.err.msg}`);
  }
  const parsed = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    processEntities: false,
    isArray: (tag) => LISTS.includes(tag),
  }).parse(xml);
  const tracks = document.safeParse(parsed).data?.gpx.trk ?? [];
  const points = tracks.flatMap(({ trkseg }) => trkseg.flatMap(({ trkpt }) => trkpt));
  if (points.length === 0) throw refuse('holds no GPX track points (<trkpt>).');

  const fixes = points.flatMap((point): Fix[] => {
    const { data } = trackPoint.safeParse(point);
    if (!data) return [];
    const { lat, lon: lng, time: at, speed = null } = data;
    return [{ lat, lng, at, accuracyM: null, speedMps: speed }];
  });
  if (fixes.length === 0) throw refuse('has no track point with both a position and a <time>.');
  return fixes.sort((a, b) => a.at - b.at);
}
