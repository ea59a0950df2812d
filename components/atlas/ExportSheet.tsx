import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { EXPORT_TYPES, exportVisits } from '@/core/api/atlas';
import { call } from '@/services/api';
import { shareFile } from '@/services/share';
import { showFailure } from '@/services/toast';

const FORMATS = [
  { format: 'geojson', icon: 'map' },
  { format: 'csv', icon: 'list' },
] as const;

export function ExportSheet(sheet: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  async function share(format: keyof typeof EXPORT_TYPES) {
    const text = await call(exportVisits, { query: { format } });
    await shareFile(`visits.${format}`, EXPORT_TYPES[format], text);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title={t('atlas.export.title')}>
      <RowGroup>
        {FORMATS.map(({ format, icon }) => (
          <Row
            key={format}
            icon={icon}
            title={t(`atlas.export.${format}`)}
            detail={t(`atlas.export.${format}Detail`)}
            onPress={() => void share(format).catch(showFailure)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
