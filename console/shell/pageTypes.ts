import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { StaffRole } from '@/core/accounts/roles';

export const NAV_GROUPS = ['catalogue', 'concierge', 'operator', 'administration'] as const;

export type ConsolePage = {
  /** A react-router path such as `/wineries`. */
  path: string;
  /** Who is shown the page. The server decides who gets its data. */
  roles: readonly StaffRole[];
  /** Left out for a page that is reached from another. */
  nav?: { group: (typeof NAV_GROUPS)[number]; title: ParseKeys };
  /** Wrapped in `lazy`, so that each role loads only its own pages. */
  Page: ComponentType;
};
