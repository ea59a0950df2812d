import type { CatalogueIndex } from '@/core/catalogue/copy';
import { boxOfRegion } from '@/core/catalogue/featured';
import { centreOf } from '@/core/maps/box';

/** The outlines and names of some regions, as props of a map. */
export function regionShapes(catalogue: CatalogueIndex, isShown: (regionId: string) => boolean) {
  const regions = catalogue.regions.filter(({ id }) => isShown(id));
  return {
    areas: regions.map(({ id, bounds }) => ({ id, outline: bounds })),
    captions: regions.map((region) => ({
      id: region.id,
      text: region.name,
      ...centreOf(boxOfRegion(catalogue, region)),
    })),
  };
}
