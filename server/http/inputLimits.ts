import { MEGABYTE } from '@/core/bytes';
import { Refusal } from '@/core/refusal';

export const MAX_BODY_BYTES = MEGABYTE;
const MAX_NESTING = 12;

/** Refuses what no schema should have to walk, and the one character that PostgreSQL cannot store. */
export function checkShape(value: unknown, depth = 0): void {
  if (typeof value === 'string' && value.includes('\0')) {
    throw new Refusal(400, 'invalidInput', 'Text may not contain a NUL character');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_NESTING) {
    throw new Refusal(400, 'tooDeep', `JSON may nest at most ${MAX_NESTING} levels`);
  }
  for (const child of Object.values(value)) checkShape(child, depth + 1);
}
