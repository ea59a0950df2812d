import { reportProgress, startTour, type Tour, type TourPlan } from '@/core/api/tours';
import type { Course } from '@/core/engine/types';

import { CLIP_BYTES, createPhone, settle, type Phone } from './fakePhone';
import { fakeServer } from './fakeServer';
import { traveller } from './traveller';

export const TOUR_ID = '0b0e7d1c-52a4-4f0e-8f55-3f6a1c9d2e77';
export const RESETS_AT = '2027-01-31T11:00:00.000Z';

/** What the server would answer for this course. Each clip's file is named after it. */
export function planOf(course: Course): TourPlan {
  const clips = course.clips.map((clip) => ({
    ...clip,
    title: clip.id,
    audioUrl: `/files/audio/${clip.id}.mp3?signature=x`,
    audioMd5: clip.id,
    audioBytes: CLIP_BYTES,
  }));
  return {
    ...course,
    clips,
    loop: false,
    stopIds: course.stops.map(({ id }) => id),
  } as unknown as TourPlan;
}

export async function signedInPhone(os: Phone['os']): Promise<Phone> {
  fakeServer.reset();
  fakeServer.on(startTour, () => ({
    tour: {} as Tour,
    allowance: { startsLeft: 2, resetsAt: RESETS_AT },
  }));
  fakeServer.on(reportProgress, () => ({}) as Tour);
  const phone = await createPhone(os);
  await phone.app.beginSession('test-token', traveller);
  return phone;
}

export async function setOut({ app }: Phone, course: Course): Promise<void> {
  const plan = planOf(course);
  await app.downloadAudio(plan, () => {});
  await app.launchTour({ id: TOUR_ID, plan, stayMinutes: {} });
  await settle();
}

/** The clips that sounded in this process, in order. A resumed one appears again. */
export function sounded({ app }: Phone): string[] {
  return app.audio.tellings.map(({ uri }) => /(\w+)\.mp3/.exec(uri)?.[1] ?? '');
}
