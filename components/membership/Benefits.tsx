import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { FREE_STARTS_PER_MONTH } from '@/core/tours/rules';

const BENEFITS = [
  { name: 'tours', icon: 'route' },
  { name: 'heatmap', icon: 'heat' },
  { name: 'content', icon: 'story' },
  { name: 'concierge', icon: 'concierge' },
] as const;

export function Benefits() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          tone="gold"
          title={t(`membership.benefits.${name}.title`)}
          detail={t(`membership.benefits.${name}.detail`, { count: FREE_STARTS_PER_MONTH })}
        />
      ))}
    </RowGroup>
  );
}
