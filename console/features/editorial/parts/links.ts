import { useSearchParams } from 'react-router';

import type { RecordKind } from '@/core/api/editorialStaff';
import { publicationState } from '@/core/catalogue/forms';

export const LIST_PATHS: Record<RecordKind, string> = {
  regions: '/regions',
  wineries: '/wineries',
  clips: '/clips',
  episodes: '/podcasts',
};
export const NEW_RECORD = 'new';

export const editLink = (kind: RecordKind, id: string) =>
  `${LIST_PATHS[kind]}?edit=${encodeURIComponent(id)}`;

type ListParams = Partial<Record<'q' | 'region' | 'status' | 'page' | 'edit', string | null>>;

/** Filters, page and the open record live in the address, so that a view can be shared or reloaded. */
export function useListAddress() {
  const [params, setParams] = useSearchParams();
  const read = (name: keyof ListParams) => params.get(name) || undefined;
  return {
    filter: {
      q: read('q'),
      regionId: read('region'),
      status: publicationState.safeParse(read('status')).data,
    },
    page: Math.max(1, Math.floor(Number(read('page'))) || 1),
    editing: read('edit'),
    set(changes: ListParams) {
      const next = new URLSearchParams(window.location.search);
      for (const [name, value] of Object.entries(changes)) {
        if (value) next.set(name, value);
        else next.delete(name);
      }
      setParams(next, { replace: true });
    },
  };
}
