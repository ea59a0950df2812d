import { useRead } from '@/console/api';
import { ChoiceField, type ChoiceProps } from '@/console/components/form/fields';
import { field } from '@/console/features/editorial/parts/formats';
import { listRegionChoices } from '@/core/api/editorialStaff';
import { countryName } from '@/core/catalogue/countries';

/** Every region, grouped by country, as the data of a `Select`. */
export function useRegionChoices() {
  const regions = useRead(listRegionChoices).data?.items ?? [];
  return [...new Set(regions.map(({ country }) => country))].sort().map((code) => ({
    group: countryName(code),
    items: regions
      .filter(({ country }) => country === code)
      .map(({ id, name }) => ({ value: id, label: name })),
  }));
}

export function RegionField(props: Omit<ChoiceProps, 'name' | 'label' | 'data'>) {
  return <ChoiceField {...props} {...field('regionId')} searchable data={useRegionChoices()} />;
}
