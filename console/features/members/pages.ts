import { lazy } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';

export const membersPages: ConsolePage[] = [
  {
    path: '/memberships',
    roles: ['administrator'],
    nav: { group: 'administration', title: 'members.title' },
    Page: lazy(() => import('@/console/features/members/MembersPage')),
  },
];
