import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StoryRow } from '@/components/catalogue/StoryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getWinery } from '@/core/api/catalogue';
import type { NarrationClip } from '@/core/api/tours';
import { useRead } from '@/hooks/useApi';

export function WineryStories({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  const read = useRead(getWinery, { params: { id: wineryId } });
  return (
    <Section title={t('explore.story.title')}>
      <Loaded read={read} rows={1}>
        {({ stories, lockedStories }) => (
          <>
            {stories.map((story) => (
              <StoryCard key={story.id} story={story} />
            ))}
            {lockedStories.map((story) => (
              <Card key={story.id}>
                <StoryRow story={story} />
              </Card>
            ))}
          </>
        )}
      </Loaded>
    </Section>
  );
}

function StoryCard({ story }: { story: NarrationClip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <StoryRow story={story} />
      {isOpen && <Text variant="quote">{story.transcript}</Text>}
      {story.transcript ? (
        <Button
          compact
          kind="quiet"
          icon={isOpen ? 'up' : 'down'}
          label={t(isOpen ? 'explore.story.hide' : 'explore.story.read')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      ) : null}
    </Card>
  );
}
