import { lazy } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';
import { EDITORS } from '@/core/api/editorialStaff';

export const rehearsalPages: ConsolePage[] = [
  {
    path: '/rehearsal',
    roles: EDITORS,
    nav: { group: 'catalogue', title: 'rehearsal.title' },
    Page: lazy(() => import('@/console/features/rehearsal/RehearsalPage')),
  },
];
