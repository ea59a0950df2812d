/** Simplified files make up their own ids, so each gets a range far above OpenStreetMap's. */
const FIRST_SIMPLIFIED_ID = 1e15;
const IDS_PER_FILE = 1e12;
const DISPLACING_OVERLAP = 0.2;

export function isSimplifiedName(name: string): boolean {
  return name.endsWith('.simplified.osm');
}

export function isSimplifiedWay(wayId: number): boolean {
  return wayId >= FIRST_SIMPLIFIED_ID;
}

export function withOwnIds(xml: string, fileIndex: number): string {
  const middleOfRange = FIRST_SIMPLIFIED_ID + (fileIndex + 0.5) * IDS_PER_FILE;
  return xml.replace(
    /(\s(?:id|ref)=["'])(-?\d+)/g,
    (_, attribute: string, id: string) => `${attribute}${middleOfRange + Number(id)}`,
  );
}

/**
 * Leaves out each simplified file whose ground real roads cover: built together, the two would be
 * twins that never meet.
 */
export function withoutDisplaced<File extends { name: string; cells: number[] }>(files: File[]) {
  const real = new Set(files.flatMap(({ name, cells }) => (isSimplifiedName(name) ? [] : cells)));
  return files.filter(
    ({ name, cells }) =>
      !isSimplifiedName(name) ||
      cells.filter((cell) => real.has(cell)).length < cells.length * DISPLACING_OVERLAP,
  );
}
