import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import type { Visit } from '@/core/atlas/passport';
import { changeAtlas } from '@/stores/atlas';

/** Where a visit stands, and who sees it. */
export function VisitNotes({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return (
    <>
      {visit.waiting && (
        <Banner
          tone="gold"
          icon="offline"
          title={t('checkIns.waiting')}
          message={t('checkIns.waitingDetail')}
        />
      )}
      {!visit.plausible && <Banner tone="neutral" message={t('checkIns.implausible')} />}
      <RowGroup>
        <SwitchRow
          icon="hidden"
          title={t('checkIns.keepPrivate')}
          detail={t(visit.private ? 'checkIns.privateDetail' : 'checkIns.sharedDetail')}
          value={visit.private}
          onChange={(isPrivate) =>
            changeAtlas({ type: 'privacy', id: visit.id, private: isPrivate })
          }
        />
      </RowGroup>
    </>
  );
}
