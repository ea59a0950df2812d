import { useTranslation } from 'react-i18next';

import { DemoLocationCard } from '@/components/checkIns/DemoLocationCard';
import { LocationNeeded } from '@/components/checkIns/LocationNeeded';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { localDate } from '@/core/time/zones';
import { useAtlas } from '@/hooks/useAtlas';
import { useNow } from '@/hooks/useNow';
import { useWinery } from '@/hooks/useWinery';
import { formatDay } from '@/i18n/formats';
import { showFailure } from '@/services/toast';
import { checkInHere, useCheckIn } from '@/stores/checkIn';
import { useLocation } from '@/stores/location';

export function CheckInButton({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  const { visits } = useAtlas();
  const { winery, region } = useWinery(wineryId);
  const isBusy = useCheckIn((state) => state.busyWineryId === wineryId);
  const isDenied = useLocation(({ access, simulated }) => access === 'denied' && !simulated);
  const now = useNow();

  const latest = visits.find((visit) => visit.wineryId === wineryId);
  const wasToday = region !== undefined && latest?.day === localDate(now, region.timeZone);

  return (
    <Column gap="xs">
      <Button
        label={t('checkIns.checkIn')}
        icon={wasToday ? 'checked' : 'pin'}
        kind={wasToday ? 'secondary' : 'primary'}
        busy={isBusy}
        disabled={isDenied || !winery}
        onPress={() => void checkInHere(wineryId, visits).catch(showFailure)}
      />
      {latest && (
        <Text variant="caption" centred>
          {latest.waiting
            ? t('checkIns.waiting')
            : t(wasToday ? 'checkIns.visitedToday' : 'checkIns.lastVisit', {
                day: formatDay(latest.day),
              })}
        </Text>
      )}
      {isDenied && (
        <>
          <LocationNeeded />
          <DemoLocationCard winery={winery} />
        </>
      )}
    </Column>
  );
}
