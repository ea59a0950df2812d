import type { ParseKeys } from 'i18next';
import { lazy, type ComponentType } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';

function page(
  path: string,
  title: ParseKeys | null,
  load: () => Promise<{ default: ComponentType }>,
): ConsolePage {
  return {
    path,
    roles: ['operator'],
    Page: lazy(load),
    ...(title && { nav: { group: 'operator', title } }),
  };
}

export const operatorPages: ConsolePage[] = [
  page(
    '/bookings',
    'operator.bookings.title',
    () => import('@/console/features/operator/BookingsPage'),
  ),
  page(
    '/departures',
    'operator.departures.title',
    () => import('@/console/features/operator/DeparturesPage'),
  ),
  page('/departures/:id', null, () => import('@/console/features/operator/ManifestPage')),
  page(
    '/tours',
    'operator.listings.title',
    () => import('@/console/features/operator/ListingsPage'),
  ),
  page(
    '/statement',
    'operator.statement.title',
    () => import('@/console/features/operator/StatementPage'),
  ),
  page(
    '/business',
    'operator.profile.title',
    () => import('@/console/features/operator/ProfilePage'),
  ),
];
