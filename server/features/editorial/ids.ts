import { foldText } from '@/core/text/fold';

const MAX_SLUG_LENGTH = 100;

/** A readable id, such as `nz-hawkes-bay`. */
export function slugOf(...parts: string[]): string {
  return foldText(parts.join(' '))
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Hands out ids that nothing has yet: namesakes get `-2`, `-3` and so on. */
export function idMaker(taken: ReadonlyMap<string, unknown>): (...parts: string[]) => string {
  const made = new Set<string>();
  const lastNumber = new Map<string, number>();
  return (...parts) => {
    const slug = slugOf(...parts) || 'untitled';
    let number = lastNumber.get(slug) ?? 1;
    let id = slug;
    while (taken.has(id) || made.has(id)) id = `${slug}-${++number}`;
    lastNumber.set(slug, number);
    made.add(id);
    return id;
  };
}
