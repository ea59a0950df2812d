import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BadgeCeremony } from '@/components/badges/BadgeCeremony';
import { VisitNotes } from '@/components/checkIns/VisitNotes';
import { VisitStamp } from '@/components/checkIns/VisitStamp';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePassport } from '@/hooks/usePassport';
import { dismissOutcome, type CheckInOutcome } from '@/stores/checkIn';

type CheckedInSheetProps = { outcome: Extract<CheckInOutcome, { status: 'saved' }> };

export function CheckedInSheet({ outcome: { id, place, badges } }: CheckedInSheetProps) {
  const { t } = useTranslation();
  const { visits, regions } = usePassport();
  const visit = visits.find((candidate) => candidate.id === id);
  const region = regions.find(({ regionId }) => regionId === place.regionId);

  function addWine() {
    dismissOutcome();
    router.push({ pathname: '/journal/edit', params: { wineryId: place.id } });
  }

  return (
    <Sheet
      visible
      title={t('checkIns.saved.title')}
      onClose={dismissOutcome}
      footer={
        <Inline>
          <Button
            grow
            kind="secondary"
            icon="wine"
            label={t('checkIns.saved.addWine')}
            onPress={addWine}
          />
          <Button grow label={t('common.done')} onPress={dismissOutcome} />
        </Inline>
      }
    >
      {badges.length > 0 ? (
        <BadgeCeremony badges={badges} />
      ) : (
        visit && <VisitStamp visit={visit} />
      )}
      <Column gap="xxs">
        <Text variant="heading" centred>
          {place.name}
        </Text>
        {region && region.listed > 0 && (
          <Text variant="secondary" centred>
            {t('checkIns.saved.progress', region)}
          </Text>
        )}
      </Column>
      {visit && <VisitNotes visit={visit} />}
    </Sheet>
  );
}
