import { useLocalSearchParams } from 'expo-router';

import { NotListed } from '@/components/catalogue/NotListed';
import { RegionPage } from '@/components/catalogue/RegionPage';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function RegionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const region = useCatalogue().regionById.get(id);
  return region?.listed ? <RegionPage region={region} /> : <NotListed kind="region" />;
}
