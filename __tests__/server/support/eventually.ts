import { vi } from 'vitest';

import { PATIENCE_MS } from './client';

/** Waits for an assertion to hold. Vitest's own limit of a second is too short for a busy machine. */
export function eventually(assertion: () => unknown): Promise<unknown> {
  return vi.waitFor(assertion, PATIENCE_MS);
}
