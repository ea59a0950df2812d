import { Badge, SegmentedControl } from '@mantine/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/console/components/form/fields';
import { PUBLICATION_STATES, type PublicationState } from '@/core/catalogue/terms';

const COLORS = { draft: 'gold', published: 'brand', archived: 'neutral' };

export function StatusBadge({ status }: { status: PublicationState }) {
  const { t } = useTranslation();
  return (
    <Badge color={COLORS[status]} miw="max-content">
      {t(`editorial.states.${status}`)}
    </Badge>
  );
}

export function StatusField() {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name: 'status' }).field;
  const data = choicesOf(PUBLICATION_STATES, (state) => t(`editorial.states.${state}`));
  return (
    <SegmentedControl aria-label={t('editorial.fields.status')} {...{ data, value, onChange }} />
  );
}
