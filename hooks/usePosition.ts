import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '@/core/geo/distance';
import { showToast } from '@/services/toast';
import { isPrecise, locate, useLocation } from '@/stores/location';

/** Read unasked only where that needs no prompt. `ask` may prompt, and says so if it fails. */
export function usePosition() {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Position>();
  const { access, simulated } = useLocation();

  useEffect(() => {
    if (isPrecise(access) || simulated) void locate().then(setPosition);
  }, [access, simulated]);

  async function ask(): Promise<Position | undefined> {
    const fix = await locate();
    if (fix) setPosition(fix);
    else showToast(t('explore.noPosition'));
    return fix;
  }

  return { position, ask };
}
