import { useLocalSearchParams } from 'expo-router';

import { NotListed } from '@/components/catalogue/NotListed';
import { WineryPage } from '@/components/catalogue/WineryPage';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function WineryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { wineryById, regionById } = useCatalogue();
  const winery = wineryById.get(id);
  const region = winery && regionById.get(winery.regionId);
  return region ? <WineryPage winery={winery} region={region} /> : <NotListed kind="winery" />;
}
