import { t } from '@/i18n';
import { describeFailure } from '@/i18n/formats';
import { showToast } from '@/services/toast';
import { Obstacle } from '@/stores/activeTour/device';

export function describeObstacle(error: unknown): string {
  const reason = error instanceof Obstacle ? error.reason : undefined;
  return reason && reason !== 'quota' ? t(`player.obstacles.${reason}`) : describeFailure(error);
}

export function showObstacle(error: unknown): void {
  showToast(describeObstacle(error));
}
