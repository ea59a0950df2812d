import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { localDate } from '@/core/time/zones';
import type { Builder } from '@/hooks/useBuilder';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/i18n/formats';
import { showToast } from '@/services/toast';
import { changeDraft, originAt } from '@/stores/draft';
import { locate } from '@/stores/location';

/** How the day is travelled: mode, loop, where from and when. */
export function TourOptions({
  builder: { draft, leaveAt, startAt, timeZone },
}: {
  builder: Builder;
}) {
  const { t } = useTranslation();
  const today = localDate(useNow(), timeZone);
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const closeTime = () => setIsChoosingTime(false);

  async function setFromHere(fromHere: boolean) {
    const fix = fromHere ? await locate() : undefined;
    if (fromHere && !fix) showToast(t('tours.builder.noPosition'));
    changeDraft(originAt(fix));
  }

  return (
    <>
      <Segmented
        label={t('tours.modes.label')}
        value={draft.mode}
        onChange={(mode) => changeDraft({ mode })}
        options={[
          { value: 'drive', label: t('tours.modes.drive'), icon: 'car' },
          { value: 'bike', label: t('tours.modes.bike'), icon: 'bike' },
        ]}
      />
      <RowGroup>
        <SwitchRow
          icon="loop"
          title={t('tours.builder.loop')}
          value={draft.loop}
          onChange={(loop) => changeDraft({ loop })}
        />
        <SwitchRow
          icon="locate"
          title={t('tours.builder.fromHere')}
          value={Boolean(draft.origin)}
          onChange={setFromHere}
        />
        <Row
          icon="clock"
          title={t('tours.builder.leave')}
          value={formatMoment(startAt, 'dayTime', timeZone)}
          onPress={() => setIsChoosingTime(true)}
        />
      </RowGroup>
      <Sheet
        visible={isChoosingTime}
        title={t('tours.builder.leave')}
        onClose={closeTime}
        footer={<Button label={t('common.done')} onPress={closeTime} />}
      >
        <DateField
          label={t('tours.builder.leaveDate')}
          value={leaveAt.date}
          min={today}
          onChange={(date) => changeDraft({ leaveAt: { ...leaveAt, date } })}
        />
        <DateField
          mode="time"
          label={t('tours.builder.leaveTime')}
          value={leaveAt.time}
          onChange={(time) => changeDraft({ leaveAt: { ...leaveAt, time } })}
        />
      </Sheet>
    </>
  );
}
