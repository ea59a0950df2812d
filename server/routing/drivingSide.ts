type Box = [west: number, south: number, east: number, north: number];

/** Valhalla knows the driving side of a country by its name, and takes all other land as right-hand. */
const LEFT_HAND_COUNTRIES: { name: string; code: string; box: Box }[] = [
  { name: 'New Zealand', code: 'NZ', box: [165, -48, 179.9, -34] },
  { name: 'Australia', code: 'AU', box: [112, -44, 155, -10] },
  { name: 'South Africa', code: 'ZA', box: [16, -35, 33.5, -22] },
];

/** The left-hand countries as an OpenStreetMap file, since a regional extract holds no whole border. */
export function leftHandCountriesXml(): string {
  const parts = LEFT_HAND_COUNTRIES.map(
    ({ name, code, box: [west, south, east, north] }, index) => {
      const id = index + 1;
      const corners = [
        [south, west],
        [south, east],
        [north, east],
        [north, west],
      ];
      const tags = {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: 2,
        name,
        'ISO3166-1': code,
      };
      return {
        nodes: corners.map(([lat, lon], at) => `<node id="${id}${at}" lat="${lat}" lon="${lon}"/>`),
        way: `<way id="${id}">${[0, 1, 2, 3, 0].map((at) => `<nd ref="${id}${at}"/>`).join('')}</way>`,
        relation: [
          `<relation id="${id}"><member type="way" ref="${id}" role="outer"/>`,
          ...Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`),
          '</relation>',
        ],
      };
    },
  );
  return [
    '<osm version="0.6">',
    ...parts.flatMap(({ nodes }) => nodes),
    ...parts.map(({ way }) => way),
    ...parts.flatMap(({ relation }) => relation),
    '</osm>',
  ].join('\n');
}
