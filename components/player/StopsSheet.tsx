import { useTranslation } from 'react-i18next';

import { Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { isWayHome } from '@/core/engine/itinerary';
import { hasHeard, stopOf } from '@/core/engine/standing';
import type { Happening } from '@/core/engine/types';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { formatDuration } from '@/i18n/formats';
import { dispatch } from '@/stores/activeTour/runtime';
import type { ActiveTour } from '@/stores/activeTour/store';

/** Changes the rest of the day, and plays a story again. */
export function StopsSheet({
  tour: { plan, state },
  onClose,
}: {
  tour: ActiveTour;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const told = plan.clips.filter(({ id }) => hasHeard(state, id) || state.missed.includes(id));
  const closeAnd = (happening: Happening) => () => {
    onClose();
    dispatch(happening);
  };

  return (
    <Sheet visible title={t('player.actions.stops')} onClose={onClose}>
      <Section title={t('player.actions.ahead')}>
        <RowGroup>
          {state.legs.slice(state.legIndex).map(({ toId: stopId, distanceM }, ahead) => {
            const name = stopOf(plan, stopId)?.name ?? '';
            const canGoNext = ahead > 0 && !isWayHome(state, state.legIndex + ahead);
            const changes = !state.isPreview && (
              <Inline gap="md">
                {canGoNext && (
                  <TextButton
                    label={t('player.actions.goNextInShort')}
                    aria-label={t('player.actions.goNextNamed', { name })}
                    onPress={closeAnd({ type: 'visitNext', stopId })}
                  />
                )}
                <TextButton
                  label={t('player.actions.skip')}
                  aria-label={t('player.actions.skipNamed', { name })}
                  onPress={closeAnd({ type: 'skipStop', stopId })}
                />
              </Inline>
            );
            return (
              <Row
                key={ahead}
                title={name}
                detail={distanceM > 0 ? distance(distanceM) : undefined}
                trailing={changes}
              />
            );
          })}
        </RowGroup>
      </Section>
      {told.length > 0 && (
        <Section title={t('player.story.soFar')}>
          <RowGroup>
            {told.map(({ id, title, durationS }) => (
              <Row
                key={id}
                icon={hasHeard(state, id) ? 'replay' : 'play'}
                tone="wine"
                title={title}
                value={formatDuration(durationS)}
                trailing={false}
                onPress={closeAnd({ type: 'playStory', clipId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
