import { Badge, SegmentedControl } from '@mantine/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/console/components/form/fields';
import { PUBLICATION_STATES, type PublicationState } from '@/core/catalogue/terms';
import { palette } from '@/core/look/palette';

const COLORS = { draft: 'gold', published: 'brand', archived: 'neutral' };

export function StatusBadge({ status }: { status: PublicationState }) {
  const { t } = useTranslation();
  return (
    <Badge color={COLORS[status]} miw="max-content">
      {t(`editorial.states.${status}`)}
    </Badge>
  );
}

type TogglesProps = {
  label: string;
  data: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
};

export function Toggles({ label, ...control }: TogglesProps) {
  return (
    <SegmentedControl
      {...control}
      aria-label={label}
      color="brand"
      bg={palette.pressed}
      withItemsBorders={false}
    />
  );
}

export function StatusField() {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name: 'status' }).field;
  const data = choicesOf(PUBLICATION_STATES, (state) => t(`editorial.states.${state}`));
  return <Toggles label={t('editorial.fields.status')} {...{ data, value, onChange }} />;
}
