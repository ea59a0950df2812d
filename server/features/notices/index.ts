import type { Feature } from '@/server/feature';
import { noticeQueued, sendNotices } from '@/server/features/notices/outbox';

export const notices: Feature = {
  routes: [],
  jobs: [sendNotices],
  start: async (ctx) => ctx.broadcasts.on(noticeQueued, () => ctx.jobs.nudge(sendNotices)),
};
