import { lazy } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';

export const staffPages: ConsolePage[] = [
  {
    path: '/staff',
    roles: ['administrator'],
    nav: { group: 'administration', title: 'shell.staff.title' },
    Page: lazy(() => import('@/console/features/staff/StaffPage')),
  },
];
