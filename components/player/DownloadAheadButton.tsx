import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { TourPlan } from '@/core/api/tours';
import { useTourDownload } from '@/hooks/useTourDownload';
import { formatBytes } from '@/i18n/formats';

export function DownloadAheadButton({ plan }: { plan: TourPlan }) {
  const { t } = useTranslation();
  const { missingBytes, share, isDownloading, hasFailed, download } = useTourDownload(plan);
  if (missingBytes === undefined || plan.clips.length === 0) return null;
  if (missingBytes === 0)
    return <Banner tone="good" icon="checked" message={t('player.download.done')} />;
  return (
    <Column>
      <Button
        kind="secondary"
        icon="download"
        label={t('player.download.action', { size: formatBytes(missingBytes) })}
        busy={isDownloading}
        onPress={() => download().catch(() => {})}
      />
      {isDownloading && <ProgressBar label={t('player.download.busy')} fraction={share} />}
      {hasFailed && <Banner tone="danger" message={t('player.download.failed')} />}
    </Column>
  );
}
