import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showObstacle } from '@/components/player/obstacles';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, floatingShadow, radius, space } from '@/constants/theme';
import { awaitsResume, legTally, nextStop } from '@/core/engine/standing';
import { statusOnEnding } from '@/core/tours/rules';
import { openDirections } from '@/services/directions';
import { resumeTour } from '@/stores/activeTour/lifecycle';
import { dispatch } from '@/stores/activeTour/runtime';
import type { ActiveTour } from '@/stores/activeTour/store';
import { confirm } from '@/stores/confirmation';

const BIG_BUTTON = 88;

export function PlayerControls({ tour: { plan, state } }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const next = nextStop(plan, state);
  const isSilenced = awaitsResume(state);

  async function end() {
    const { legsDone, legCount } = legTally(state);
    const isCompleted = statusOnEnding(legsDone, legCount) === 'completed';
    const question = {
      title: t('player.confirm.endTitle'),
      message: t(isCompleted ? 'player.confirm.endCompleted' : 'player.confirm.endEarly'),
      confirmLabel: t('player.actions.end'),
      cancelLabel: t('player.confirm.keepGoing'),
      destructive: true,
    };
    if (state.isPreview || (await confirm(question))) dispatch({ type: 'end' });
  }

  return (
    <Inline>
      <SideControl
        icon="directions"
        label={t('player.actions.navigate')}
        onPress={next && (() => openDirections(next, plan.mode))}
      />
      <Touchable
        aria-label={t(isSilenced ? 'player.resume' : 'player.pause')}
        onPress={() =>
          isSilenced ? resumeTour().catch(showObstacle) : dispatch({ type: 'pause' })
        }
        style={styles.big}
      >
        {isSilenced ? <Icon name="play" size={52} color="onBrand" /> : <PauseBars />}
      </Touchable>
      <SideControl icon="flag" label={t('player.actions.end')} onPress={end} />
    </Inline>
  );
}

function SideControl({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress?: () => void;
}) {
  return (
    <Touchable disabled={!onPress} onPress={onPress} style={styles.side}>
      <IconDisc name={icon} size={48} />
      <Text variant="label" color="brand" centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** The symbol font's pause is hollow, which reads poorly at arm's length. */
function PauseBars() {
  return (
    <Inline>
      <View style={styles.bar} />
      <View style={styles.bar} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  big: {
    width: BIG_BUTTON,
    height: BIG_BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.wine,
    boxShadow: floatingShadow,
  },
  bar: { width: 10, height: 34, borderRadius: space.xs, backgroundColor: colors.onBrand },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
});
