import { useTranslation } from 'react-i18next';

import { DemoLocationCard } from '@/components/checkIns/DemoLocationCard';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import type { Visit } from '@/core/atlas/passport';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { showFailure } from '@/services/toast';
import { checkInHere, dismissOutcome, useCheckIn, type CheckInOutcome } from '@/stores/checkIn';

type NotCheckedInSheetProps = {
  outcome: Exclude<CheckInOutcome, { status: 'saved' }>;
  visits: Visit[];
};

export function NotCheckedInSheet({ outcome, visits }: NotCheckedInSheetProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const isBusy = useCheckIn((state) => state.busyWineryId !== null);
  const { id, name: winery } = outcome.place;
  const tryAgain = () => void checkInHere(id, visits).catch(showFailure);

  function explain() {
    if (outcome.status === 'noFix') {
      return {
        icon: 'noLocation',
        title: t('checkIns.noFix.title'),
        detail: t('checkIns.noFix.detail'),
      } as const;
    }
    if (outcome.code === 'tooFarAway') {
      const distance = formatDistance(outcome.reach.distanceM, Math.ceil);
      const limit = formatDistance(outcome.reach.limitM, Math.floor);
      return {
        icon: 'pin',
        title: t('checkIns.tooFar.title'),
        detail: t('checkIns.tooFar.detail', { distance, limit, winery }),
      } as const;
    }
    if (outcome.code === 'alreadyCheckedIn') {
      return {
        icon: 'checked',
        title: t('checkIns.already.title'),
        detail: t('checkIns.already.detail', { winery }),
      } as const;
    }
    return { icon: 'warning', title: t('checkIns.refusedTitle'), detail: outcome.message } as const;
  }

  const { icon, title, detail } = explain();
  const canMoveCloser = outcome.status === 'noFix' || outcome.code === 'tooFarAway';
  return (
    <Sheet visible title={title} onClose={dismissOutcome}>
      <Inline gap="card">
        <IconDisc name={icon} tone={canMoveCloser ? 'caution' : 'brand'} size={size.row} />
        <Column grow>
          <Text role="alert">{detail}</Text>
        </Column>
      </Inline>
      {canMoveCloser && <DemoLocationCard winery={outcome.place} />}
      <Inline>
        <Button grow kind="secondary" label={t('common.back')} onPress={dismissOutcome} />
        {canMoveCloser && (
          <Button grow label={t('common.retry')} busy={isBusy} onPress={tryAgain} />
        )}
      </Inline>
    </Sheet>
  );
}
