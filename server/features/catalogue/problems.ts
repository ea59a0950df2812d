import { and, eq, gt, ne } from 'drizzle-orm';

import type { ProblemReport } from '@/core/api/catalogue';
import { Refusal } from '@/core/refusal';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { lockUntilCommit } from '@/server/db/database';
import { problemReports } from '@/server/db/schema/problemReports';

export const REPORTS_A_DAY = 20;

export async function fileReport(
  ctx: Context,
  report: ProblemReport & { userId: string; wineryId: string },
): Promise<void> {
  const createdAt = ctx.now();
  await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, `problems ${report.userId}`);
    const recent = await tx.$count(
      problemReports,
      and(
        eq(problemReports.userId, report.userId),
        gt(problemReports.createdAt, isoAfter(createdAt, -DAY_MS)),
        ne(problemReports.id, report.id),
      ),
    );
    if (recent >= REPORTS_A_DAY) {
      throw new Refusal(429, 'tooManyReports', `You can send ${REPORTS_A_DAY} reports a day`);
    }
    await tx
      .insert(problemReports)
      .values({ ...report, createdAt })
      .onConflictDoNothing();
  });
}
