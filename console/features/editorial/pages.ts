import type { ParseKeys } from 'i18next';
import { lazy, type ComponentType } from 'react';

import type { ConsolePage } from '@/console/shell/pageTypes';
import { EDITORS } from '@/core/api/editorialStaff';

function page(
  path: string,
  title: ParseKeys,
  load: () => Promise<{ default: ComponentType }>,
): ConsolePage {
  return { path, roles: EDITORS, nav: { group: 'catalogue', title }, Page: lazy(load) };
}

export const editorialPages: ConsolePage[] = [
  page(
    '/wineries',
    'editorial.wineries.title',
    () => import('@/console/features/editorial/WineriesPage'),
  ),
  page(
    '/regions',
    'editorial.regions.title',
    () => import('@/console/features/editorial/RegionsPage'),
  ),
  page('/clips', 'editorial.clips.title', () => import('@/console/features/editorial/ClipsPage')),
  page(
    '/podcasts',
    'editorial.episodes.title',
    () => import('@/console/features/editorial/PodcastsPage'),
  ),
  page(
    '/badges',
    'editorial.badges.title',
    () => import('@/console/features/editorial/BadgesPage'),
  ),
  page(
    '/reports',
    'editorial.reports.title',
    () => import('@/console/features/editorial/ReportsPage'),
  ),
  page(
    '/activity',
    'editorial.history.title',
    () => import('@/console/features/editorial/ActivityPage'),
  ),
  page(
    '/import',
    'editorial.import.title',
    () => import('@/console/features/editorial/import/ImportPage'),
  ),
];
