import { useMemo } from 'react';

import { getAtlas } from '@/core/api/atlas';
import { EMPTY_ATLAS, withChanges } from '@/core/atlas/changes';
import { useRead } from '@/hooks/useApi';
import { atlasWrite } from '@/stores/atlas';
import { useOutbox, writesOfKind } from '@/stores/outbox';

/** The server's last answer with the waiting changes laid over it. Hand `read` to `Loaded`. */
export function useAtlas() {
  const { data, error, refetch } = useRead(getAtlas);
  const writes = useOutbox((outbox) => outbox.writes);
  const atlas = useMemo(() => {
    const waiting = writesOfKind(writes, atlasWrite).filter(({ refusal }) => !refusal);
    return withChanges(
      data ?? EMPTY_ATLAS,
      waiting.map(({ payload }) => payload),
    );
  }, [data, writes]);
  return { ...atlas, read: { data: data && atlas, error, refetch } };
}
