import type { BadgeRule } from '@/core/badges/terms';

// Every path is drawn around the medal's centre, on a face that reaches 40 units to each side.

/** Points at even angles, from the top, at each of `radii` in turn. */
function around(count: number, radii: number[]): string[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (index / count) * 2 * Math.PI;
    const radius = radii[index % radii.length] ?? 0;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
}

const polygon = (points: string[]) => `M${points.join('L')}Z`;
const scallops = (points: string[]) => `M${[...points, points[0]].join('A7.5 7.5 0 0 1 ')}Z`;
const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const GRAPE_ROWS = [[-8.4, 0, 8.4], [-4.2, 4.2], [0]];
const grapes = GRAPE_ROWS.flatMap((row, index) => row.map((x) => disc(x, -3 + index * 7.2, 3.8)));

export const STAR = polygon(around(10, [5.5, 2.3]));
export const SUNBURST = around(36, [50])
  .map((point, index) => (index % 2 === 0 ? `M0 0L${point}` : `L${point}Z`))
  .join('');

type MedalShape = {
  rim: string;
  /** The enamelled field inside the rim. */
  field: string;
  /** The emblem's filled and its engraved parts. */
  relief: string;
  lines: string;
};

export const medalShapes: Record<BadgeRule, MedalShape> = {
  // A bunch of grapes on a scalloped coin.
  visitCount: {
    rim: scallops(around(18, [36.5])),
    field: disc(0, 0, 28),
    relief: `${grapes.join('')}M1.5 -10C2 -18 9 -21 15 -18C14 -11 8 -8 1.5 -10Z`,
    lines: 'M0 -8C0 -13 -1 -16 -4 -19M-2 -12C-8 -10 -13 -13 -11 -16',
  },
  // Vine rows under two hills, on a hexagon.
  regionCount: {
    rim: polygon(around(6, [42])),
    field: polygon(around(6, [32.5])),
    relief: `M-21 1L-9 -15L-1 -5L5 -11L21 1Z${disc(13, -14, 3.2)}`,
    lines: 'M-12 5L-20 13M-6 5L-10 16M0 5V17M6 5L10 16M12 5L20 13',
  },
  // A globe on a compass star.
  countryCount: {
    rim: polygon(around(32, [43, 33, 37.5, 33])),
    field: disc(0, 0, 27),
    relief: '',
    lines: `${disc(0, -1, 17)}M0 -18C-11 -9 -11 7 0 16C11 7 11 -9 0 -18V16M-17 -1H17M-14 -10H14M-14 8H14`,
  },
  // A crown on a shield.
  regionComplete: {
    rim: 'M0 -40C12 -33 23 -32 35 -33V2C35 22 20 35 0 43C-20 35 -35 22 -35 2V-33C-23 -32 -12 -33 0 -40Z',
    field:
      'M0 -31C9 -27 17 -25 27 -25V2C27 17 16 27 0 34C-16 27 -27 17 -27 2V-25C-17 -25 -9 -27 0 -31Z',
    relief: `M-14 7L-17 -10L-7 -2L0 -15L7 -2L17 -10L14 7Z${disc(-17, -13, 2.2)}${disc(0, -18, 2.2)}${disc(17, -13, 2.2)}`,
    lines: 'M-13 11H13',
  },
};
