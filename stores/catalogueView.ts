import { create } from 'zustand';

import { onAccountLeft } from '@/stores/session';

const NO_FILTERS = {
  text: '',
  regionId: undefined as string | undefined,
  openNow: false,
  narrated: false,
  unvisited: false,
};

const FIRST_VIEW = {
  ...NO_FILTERS,
  layout: 'map' as 'map' | 'list',
  nearestFirst: false,
  selectedId: undefined as string | undefined,
};

export type CatalogueView = typeof FIRST_VIEW;

/** What Explore is showing. Other screens set it to send the traveller there. */
export const useCatalogueView = create(() => FIRST_VIEW);

export function changeView(changes: Partial<CatalogueView>): void {
  useCatalogueView.setState({ selectedId: undefined, ...changes });
}

export function clearFilters(changes: Partial<CatalogueView> = {}): void {
  changeView({ ...NO_FILTERS, ...changes });
}

onAccountLeft(() => changeView(FIRST_VIEW));
