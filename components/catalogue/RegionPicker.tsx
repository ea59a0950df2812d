import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Region } from '@/core/api/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';
import { countryName, dotted } from '@/i18n/formats';

const ALL = '';

type RegionPickerProps = {
  visible: boolean;
  selectedId?: string;
  /** Adds "All regions", which picks undefined. */
  allowAll?: boolean;
  filter?: (region: Region) => boolean;
  onPick: (region: Region | undefined) => void;
  onClose: () => void;
};

export function RegionPicker(props: RegionPickerProps) {
  const { visible, selectedId = ALL, allowAll, filter = () => true, onPick, onClose } = props;
  const { t } = useTranslation();
  const { regions, regionById, wineries } = useCatalogue();
  if (!visible) return null;

  const all = {
    id: ALL,
    title: t('explore.allRegions'),
    detail: t('explore.wineryCount', { count: wineries.length }),
  };
  const options = regions.filter(filter).map(({ id, name, country, wineryCount }) => ({
    id,
    title: name,
    detail: dotted([countryName(country), t('explore.wineryCount', { count: wineryCount })]),
  }));
  return (
    <OptionSheet
      visible
      title={t('explore.chooseRegion')}
      options={allowAll ? [all, ...options] : options}
      selectedId={selectedId}
      onPick={(id) => onPick(regionById.get(id))}
      onClose={onClose}
    />
  );
}
