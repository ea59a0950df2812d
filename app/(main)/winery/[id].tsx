import { useLocalSearchParams } from 'expo-router';

import { NotListed } from '@/components/catalogue/NotListed';
import { WineryPage } from '@/components/catalogue/WineryPage';
import { useWinery } from '@/hooks/useWinery';

export default function WineryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { winery, region } = useWinery(id);
  return winery && region ? (
    <WineryPage winery={winery} region={region} />
  ) : (
    <NotListed kind="winery" />
  );
}
