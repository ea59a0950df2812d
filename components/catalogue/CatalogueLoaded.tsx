import type { ReactNode } from 'react';

import { Loaded } from '@/components/ui/Loaded';
import { useCatalogue } from '@/hooks/useCatalogue';

/** A skeleton or a retry until this phone has a copy of the catalogue; then the children. */
export function CatalogueLoaded({ children, inset }: { children: ReactNode; inset?: boolean }) {
  const { status, error, refresh } = useCatalogue();
  const read = { data: status === 'ready' || undefined, error, refetch: refresh };
  return (
    <Loaded read={read} inset={inset}>
      {() => children}
    </Loaded>
  );
}
