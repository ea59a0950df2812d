import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VisitNotes } from '@/components/checkIns/VisitNotes';
import { VisitStamp } from '@/components/checkIns/VisitStamp';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Visit } from '@/core/atlas/passport';
import { changeAtlas } from '@/stores/atlas';
import { confirm } from '@/stores/confirmation';

export function VisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, place } = visit;

  function openWinery() {
    onClose();
    router.push(`/winery/${place.id}`);
  }

  async function remove() {
    onClose();
    const isSure = await confirm({
      title: t('atlas.timeline.deleteTitle'),
      message: t('atlas.timeline.deleteMessage', { winery: place.name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) changeAtlas({ type: 'delete', id });
  }

  return (
    <Sheet visible title={place.name} onClose={onClose}>
      <VisitStamp visit={visit} />
      <VisitNotes visit={visit} />
      <RowGroup>
        <Row icon="pin" title={t('atlas.timeline.openWinery')} onPress={openWinery} />
        <Row
          icon="delete"
          tone="danger"
          title={t('atlas.timeline.delete')}
          trailing={false}
          onPress={remove}
        />
      </RowGroup>
    </Sheet>
  );
}
