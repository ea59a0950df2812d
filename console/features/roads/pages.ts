import { lazy } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';
import { EDITORS } from '@/core/api/editorialStaff';

export const roadsPages: ConsolePage[] = [
  {
    path: '/roads',
    roles: EDITORS,
    nav: { group: 'catalogue', title: 'roads.title' },
    Page: lazy(() => import('@/console/features/roads/RoadsPage')),
  },
];
