import { useCatalogue } from '@/hooks/useCatalogue';

/** A winery with its region, if this phone's catalogue has them. */
export function useWinery(id: string) {
  const { wineryById, regionById } = useCatalogue();
  const winery = wineryById.get(id);
  return { winery, region: winery && regionById.get(winery.regionId) };
}
