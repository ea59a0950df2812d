import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import type { Place } from '@/core/api/atlas';

export function SavedWineryRow({ place: { id, name, regionName } }: { place: Place }) {
  return (
    <Row
      icon="bookmark"
      tone="gold"
      title={name}
      detail={regionName}
      onPress={() => router.push(`/winery/${id}`)}
    />
  );
}
