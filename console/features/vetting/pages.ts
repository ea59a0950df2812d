import { lazy } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';

export const vettingPages: ConsolePage[] = [
  {
    path: '/operators',
    roles: ['administrator'],
    nav: { group: 'administration', title: 'vetting.operators.title' },
    Page: lazy(() => import('@/console/features/vetting/OperatorsPage')),
  },
  {
    path: '/refunds',
    roles: ['administrator'],
    nav: { group: 'administration', title: 'vetting.refunds.title' },
    Page: lazy(() => import('@/console/features/vetting/RefundsPage')),
  },
];
