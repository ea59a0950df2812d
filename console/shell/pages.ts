import type { ParseKeys } from 'i18next';
import { lazy, type ComponentType } from 'react';

import type { StaffRole } from '@/core/accounts/roles';
import { CONCIERGE_ROLES } from '@/core/api/conciergeStaff';
import { EDITORS } from '@/core/api/editorialStaff';

export type Section = {
  title: ParseKeys;
  /** Who is shown its pages. The server decides who gets their data. */
  roles: readonly StaffRole[];
  pages: ReturnType<typeof page>[];
};

/** Loaded when first opened. One with no title is reached from another, and not from the menu. */
function page(
  path: string,
  title: ParseKeys | null,
  load: () => Promise<{ default: ComponentType }>,
) {
  return { path, title, Page: lazy(load) };
}

export const SECTIONS: Section[] = [
  {
    title: 'shell.groups.catalogue',
    roles: EDITORS,
    pages: [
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
      page(
        '/clips',
        'editorial.clips.title',
        () => import('@/console/features/editorial/ClipsPage'),
      ),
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
      page('/roads', 'roads.title', () => import('@/console/features/roads/RoadsPage')),
      page(
        '/rehearsal',
        'rehearsal.title',
        () => import('@/console/features/rehearsal/RehearsalPage'),
      ),
    ],
  },
  {
    title: 'shell.groups.concierge',
    roles: CONCIERGE_ROLES,
    pages: [
      page(
        '/concierge',
        'concierge.nav',
        () => import('@/console/features/concierge/ConciergePage'),
      ),
    ],
  },
  {
    title: 'shell.groups.operator',
    roles: ['operator'],
    pages: [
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
    ],
  },
  {
    title: 'shell.groups.administration',
    roles: ['administrator'],
    pages: [
      page(
        '/operators',
        'vetting.operators.title',
        () => import('@/console/features/vetting/OperatorsPage'),
      ),
      page(
        '/refunds',
        'vetting.refunds.title',
        () => import('@/console/features/vetting/RefundsPage'),
      ),
      page('/memberships', 'members.title', () => import('@/console/features/members/MembersPage')),
      page('/staff', 'shell.staff.title', () => import('@/console/features/staff/StaffPage')),
    ],
  },
];
