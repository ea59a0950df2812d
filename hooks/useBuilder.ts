import { useTranslation } from 'react-i18next';

import type { NarrationClip, TourLeg, TourPlan } from '@/core/api/tours';
import { instantAt, wallClock } from '@/core/time/zones';
import { planDay, type Visit } from '@/core/tours/dayPlan';
import { MIN_STOPS, ORIGIN_ID } from '@/core/tours/rules';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDraftPlan } from '@/hooks/useDraftPlan';
import { useFreshDraft } from '@/hooks/useFreshDraft';
import { useNow } from '@/hooks/useNow';
import { useDraft } from '@/stores/draft';

/** A day planned outside these hours is taken to be for the next morning. */
const TOURING_HOURS = { from: 11, until: 16 };

export type BuilderLeg = TourLeg & { clips: NarrationClip[] };

export type BuilderStop = {
  id: string;
  name: string;
  timeZone: string;
  /** The leg that arrives here. It and `visit` are missing while the route is being worked out. */
  leg?: BuilderLeg;
  visit?: Visit;
};

/** The draft joined with its route, the catalogue and the day's timetable. */
export function useBuilder() {
  const { t } = useTranslation();
  const draft = useDraft();
  const { wineryById, regionById, status } = useCatalogue();
  const read = useDraftPlan({ keepPrevious: true });
  const now = useNow();

  // The previous route keeps the map steady during an edit, but its legs fit no longer.
  const shownPlan = draft.stopIds.length >= MIN_STOPS ? read.data : undefined;
  const plan = read.isPlaceholderData ? undefined : shownPlan;
  const places = draft.stopIds.map((id) => {
    const winery = wineryById.get(id);
    const timeZone = regionById.get(winery?.regionId ?? '')?.timeZone ?? 'UTC';
    const name = winery?.name ?? t('tours.builder.unlisted');
    return { id, name, schedule: winery?.schedule ?? null, timeZone };
  });
  const timeZone = places[0]?.timeZone ?? 'UTC';
  useFreshDraft(status === 'ready' ? timeZone : undefined);
  const leaveAt = draft.leaveAt ?? likelyStart(now, timeZone);
  const startAt = instantAt(leaveAt.date, leaveAt.time, timeZone);
  const day =
    plan && planDay({ startAt, stops: places, legs: plan.legs, stayMinutes: draft.stayMinutes });

  const legs = plan ? withClips(plan) : [];
  const legsToStops = legs[0]?.fromId === ORIGIN_ID ? legs : [undefined, ...legs];
  const stops: BuilderStop[] = places.map((place, index) => ({
    ...place,
    leg: legsToStops[index],
    visit: day?.visits[index],
  }));

  return {
    draft,
    plan,
    shownPlan,
    failure: draft.stopIds.length >= MIN_STOPS && !plan ? read.error : null,
    retry: read.refetch,
    stops,
    wayBack: draft.loop ? legs.at(-1) : undefined,
    timeZone,
    leaveAt,
    startAt,
    endAt: day?.endAt,
  };
}

export type Builder = ReturnType<typeof useBuilder>;

function withClips({ legs, clips }: TourPlan): BuilderLeg[] {
  return legs.map((leg) => ({ ...leg, clips: clips.filter(({ id }) => leg.clipIds.includes(id)) }));
}

function likelyStart(now: number, timeZone: string) {
  const clock = wallClock(now, timeZone);
  const morning = clock
    .add(clock.hour() >= TOURING_HOURS.until ? 1 : 0, 'day')
    .hour(TOURING_HOURS.from)
    .minute(0);
  const start = morning.isAfter(clock) ? morning : clock;
  return { date: start.format('YYYY-MM-DD'), time: start.format('HH:mm') };
}
