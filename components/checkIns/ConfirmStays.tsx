import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Stay } from '@/core/engine/types';
import { useAtlas } from '@/hooks/useAtlas';
import { useCatalogue } from '@/hooks/useCatalogue';
import { formatMoment } from '@/i18n/formats';
import { showFailure } from '@/services/toast';
import { confirmStay, useCheckIn, wouldBeAdmitted } from '@/stores/checkIn';

/** Offers each stay of a tour that could still become a check-in. */
export function ConfirmStays({ stays }: { stays: readonly Stay[] }) {
  const { t } = useTranslation();
  const { visits } = useAtlas();
  const { wineryById, regionById } = useCatalogue();
  const busyWineryId = useCheckIn((state) => state.busyWineryId);

  const offers = stays.flatMap((stay) => {
    const winery = wineryById.get(stay.wineryId);
    return winery && wouldBeAdmitted(stay, visits) ? [{ stay, winery }] : [];
  });
  if (offers.length === 0) return null;

  return (
    <Section title={t('checkIns.stays.title')}>
      <Text variant="secondary">{t('checkIns.stays.detail')}</Text>
      <RowGroup>
        {offers.map(({ stay, winery }) => (
          <Row
            key={winery.id}
            title={winery.name}
            detail={formatMoment(stay.at, 'dayTime', regionById.get(winery.regionId)?.timeZone)}
            trailing={
              <Button
                compact
                label={t('checkIns.checkIn')}
                aria-label={t('checkIns.checkInAt', { winery: winery.name })}
                busy={busyWineryId === winery.id}
                onPress={() => void confirmStay(stay, visits).catch(showFailure)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
