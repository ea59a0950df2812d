import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { placeAt } from '@/core/atlas/changes';
import { useAtlas } from '@/hooks/useAtlas';
import { useWinery } from '@/hooks/useWinery';
import { changeAtlas } from '@/stores/atlas';

export function SaveForLaterButton({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  const { winery, region } = useWinery(wineryId);
  const isSaved = useAtlas().saved.some(({ id }) => id === wineryId);
  if (!winery || !region) return null;

  return (
    <Button
      grow
      kind="secondary"
      icon={isSaved ? ['bookmark.fill', 'bookmark_added'] : 'bookmark'}
      label={t(isSaved ? 'checkIns.savedForLater' : 'checkIns.saveForLater')}
      onPress={() => changeAtlas({ type: 'save', place: placeAt(winery, region), saved: !isSaved })}
    />
  );
}
