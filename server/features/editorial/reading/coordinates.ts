import type { Position } from '@/core/geo/distance';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const DECIMAL = /^(\d+\.?\d*|\.\d+)(e[-+]?\d+)?°?$/i;
const SEXAGESIMAL = new RegExp(
  `^(\\d+)[°º] ?(${NUMBER}) ?(?:['′’] ?(?:(${NUMBER}) ?(?:["″”]|'')?)?)?$`,
);
const PARTS = /^([a-z]?) ?([-+]?) ?(.+?) ?([a-z]?)$/i;
const HEMISPHERES = { lat: ['N', 'S'], lng: ['E', 'W'] };
const WELL_KNOWN_TEXT = /^POINT ?Z? ?\( ?(\S+) (\S+?)(?: \S+)? ?\)$/i;
const ACCOUNTING_NEGATIVE = /^\(([\d.]+)\)$|^([\d.]+)-$/;
const MAX_LENGTH = 80;

/** Reads `-41.5`, `-41,5`, `(41.5)`, `41.5° S` and `41°30′00″S`. Anything else is undefined. */
export function readDegrees(cell: string, axis: keyof Position): number | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const text = cell
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[−–—]/, '-')
    .replace(',', '.')
    .replace(/\s+/g, ' ')
    .replace(/^'/, '')
    .replace(ACCOUNTING_NEGATIVE, '-$1$2');
  const [, before = '', sign, digits = '', after = ''] = PARTS.exec(text.trim()) ?? [];
  const hemisphere = (before + after).toUpperCase();
  const [positive, negative] = HEMISPHERES[axis];
  if (hemisphere && hemisphere !== negative && (hemisphere !== positive || sign === '-')) {
    return undefined;
  }
  const size = DECIMAL.test(digits) ? parseFloat(digits) : fromSexagesimal(digits);
  return size && (sign === '-' || hemisphere === negative) ? -size : size;
}

function fromSexagesimal(digits: string): number | undefined {
  const [, degrees, minutes, seconds = 0] = SEXAGESIMAL.exec(digits) ?? [];
  if (!degrees || Number(minutes) >= 60 || Number(seconds) >= 60) return undefined;
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

/** Splits one cell that holds both: latitude first, except in `POINT (lng lat)`. */
export function splitPosition(cell: string): { lat: string; lng: string } | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const [, x, y] = WELL_KNOWN_TEXT.exec(cell) ?? [];
  if (x && y) return { lat: y, lng: x };
  const bare = cell.replace(/^\(|\)$/g, '');
  const [lat, lng] =
    [/;/, /, /, /(?<=[NS]) /, / /, /,/]
      .map((separator) => bare.split(separator))
      .find((parts) => parts.length === 2) ?? [];
  return lat && lng ? { lat, lng } : undefined;
}
