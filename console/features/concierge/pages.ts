import { lazy } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';
import { CONCIERGE_ROLES } from '@/core/api/conciergeStaff';

export const conciergePages: ConsolePage[] = [
  {
    path: '/concierge',
    roles: CONCIERGE_ROLES,
    nav: { group: 'concierge', title: 'concierge.nav' },
    Page: lazy(() => import('@/console/features/concierge/ConciergePage')),
  },
];
