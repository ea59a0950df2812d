import { useTranslation } from 'react-i18next';

import { OpeningNote } from '@/components/catalogue/OpeningNote';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getWinery, type Region, type Winery } from '@/core/api/catalogue';
import { useRead } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';

/** Whether it is open, and how many have checked in. */
export function WineryFacts({ winery, region }: { winery: Winery; region: Region }) {
  const { t } = useTranslation();
  const now = useNow();
  const count = useRead(getWinery, { params: { id: winery.id } }).data?.checkInCount;
  return (
    <Inline wrap gap="md">
      <Inline gap="xs">
        <Icon name="clock" size={16} color="textSoft" />
        <OpeningNote schedule={winery.schedule} timeZone={region.timeZone} now={now} />
      </Inline>
      {count !== undefined && (
        <Inline gap="xs">
          <Icon name="people" size={16} color="textSoft" />
          <Text variant="label" color="textSoft">
            {t('explore.winery.checkIns', { count })}
          </Text>
        </Inline>
      )}
    </Inline>
  );
}
