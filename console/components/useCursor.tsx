import { Button, Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Steps through a newest-first list. `pager` draws the buttons for the page in hand. */
export function useCursor() {
  const { t } = useTranslation();
  const [trail, setTrail] = useState<string[]>([]);
  const pager = (next: string | undefined) =>
    (next !== undefined || trail.length > 0) && (
      <Group justify="center">
        <Button
          variant="light"
          disabled={trail.length === 0}
          onClick={() => setTrail(trail.slice(0, -1))}
        >
          {t('editorial.list.newer')}
        </Button>
        <Button variant="light" disabled={!next} onClick={() => next && setTrail([...trail, next])}>
          {t('editorial.list.older')}
        </Button>
      </Group>
    );
  return { cursor: trail.at(-1), pager };
}
