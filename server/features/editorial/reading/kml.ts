import { XMLParser } from 'fast-xml-parser';

import { sheetFromFeatures, type MapFeature } from '@/server/features/editorial/reading/features';
import { unusable, type Sheet } from '@/server/features/editorial/reading/sheet';

type XmlNode = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'name',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
});

/** Elements of this name at any depth. */
function findAll(node: unknown, tag: string): XmlNode[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap<XmlNode>(([key, child]) =>
    key === tag ? (child as XmlNode | XmlNode[]) : findAll(child, tag),
  );
}

const textOf = (node: unknown) => String((node as XmlNode | undefined)?.['#text'] ?? '');

function coordinatesIn(node: unknown): number[][] {
  const tuples = textOf(findAll(node, 'coordinates')[0]).split(/\s+/).join(' ');
  return tuples
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .map((tuple) => tuple.split(',', 2).map((part) => Number(part || NaN)));
}

function toFeature(placemark: XmlNode): MapFeature {
  const properties = {
    ...Object.fromEntries([
      ...findAll(placemark, 'Data').map((data) => [data['@_name'], textOf(data.value)]),
      ...findAll(placemark, 'SimpleData').map((data) => [data['@_name'], textOf(data)]),
    ]),
    ...(textOf(placemark.name) && { name: textOf(placemark.name) }),
    ...(textOf(placemark.address) && { address: textOf(placemark.address) }),
  };
  // Map tools fill the description with an HTML table of the other fields, which is no summary.
  const description = textOf(placemark.description);
  if (description && !/<[a-z]/i.test(description)) properties.description = description;

  const [point] = findAll(placemark, 'Point');
  if (point) {
    const [lng = NaN, lat = NaN] = coordinatesIn(point)[0] ?? [];
    return { properties, point: { lat, lng } };
  }
  const coordinates = findAll(placemark, 'Polygon').map((polygon) =>
    findAll([polygon.outerBoundaryIs, polygon.innerBoundaryIs], 'LinearRing').map(coordinatesIn),
  );
  return {
    properties,
    ...(coordinates.length > 0 && { outline: { type: 'MultiPolygon', coordinates } }),
  };
}

function parseXml(text: string): XmlNode {
  try {
    return parser.parse(text, true);
  } catch (error) {
    throw unusable(`The file is not well-formed XML: ${(error as Error).message}`);
  }
}

export function readKml(text: string): Sheet {
  const placemarks = findAll(parseXml(text), 'Placemark');
  if (placemarks.length === 0) throw unusable('The file is XML, but holds no KML placemarks.');
  return sheetFromFeatures(placemarks.map(toFeature));
}
