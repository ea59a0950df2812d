import { v5 as uuidFromName } from 'uuid';

/** The same on every start, so that the demo adds each of its samples once. */
export function sampleId(...names: string[]): string {
  return uuidFromName(names.join('/'), uuidFromName.URL);
}
