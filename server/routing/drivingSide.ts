type Box = [west: number, south: number, east: number, north: number];

/**
 * Valhalla looks a country's driving side up by its name, and takes an unknown name as right-hand.
 * Land in no country at all would come out left-hand. The boxes must not overlap.
 */
const COUNTRIES: { name: string; code: string; box: Box }[] = [
  { name: 'New Zealand', code: 'NZ', box: [165, -48, 179, -34] },
  { name: 'Australia', code: 'AU', box: [112, -44, 155, -10] },
  { name: 'South Africa', code: 'ZA', box: [16, -35, 33.5, -22] },
  { name: 'The North', code: 'XN', box: [-179.9, -9.9, 179.9, 85] },
  { name: 'South America', code: 'XS', box: [-90, -60, -30, -10] },
];

/** Rough borders as an OpenStreetMap file, since a regional extract holds no whole border. */
export function countriesXml(): string {
  const countries = COUNTRIES.map((country, at) => ({ ...country, id: at + 1 }));
  const nodes = countries.flatMap(({ id, box: [west, south, east, north] }) =>
    [
      [south, west],
      [south, east],
      [north, east],
      [north, west],
    ].map(([lat, lon], corner) => `<node id="${id}${corner}" lat="${lat}" lon="${lon}"/>`),
  );
  const ways = countries.flatMap(({ id }) => [
    `<way id="${id}">`,
    ...[0, 1, 2, 3, 0].map((corner) => `<nd ref="${id}${corner}"/>`),
    '</way>',
  ]);
  const relations = countries.flatMap(({ id, name, code }) => {
    const tags = {
      type: 'boundary',
      boundary: 'administrative',
      admin_level: 2,
      name,
      'ISO3166-1': code,
    };
    return [
      `<relation id="${id}"><member type="way" ref="${id}" role="outer"/>`,
      ...Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`),
      '</relation>',
    ];
  });
  return ['<osm version="0.6">', ...nodes, ...ways, ...relations, '</osm>'].join('\n');
}
