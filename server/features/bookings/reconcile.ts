import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';

import { isHeld, type CancelReason } from '@/core/bookings/rules';
import { DAY_MS, isoAfter, MINUTE_MS } from '@/core/time/zones';
import type { Context, Job } from '@/server/context';
import { bookings, refunds, type BookingRow, type RefundRow } from '@/server/db/schema/bookings';
import {
  cancel,
  changeBooking,
  lockDeparturesOf,
  update,
} from '@/server/features/bookings/changes';
import { applyEvent } from '@/server/features/bookings/paymentEvents';
import { latestRefund } from '@/server/features/bookings/queries';
import { failRefund, isUnfinished } from '@/server/features/bookings/refunds';
import { withoutValues } from '@/server/http/errors';
import { ProcessorRefusal, type Processor } from '@/server/payments/processor';
import { processorFor } from '@/server/payments/processors';
import type { Payment } from '@/server/payments/protocol';

const BATCH_SIZE = 8;
/** Under the job's minute, so that each run takes up what the last one left. */
export const CHECK_AGAIN_MS = 0.75 * MINUTE_MS;
const PENDING_REFUND_CHECK_MS = 10 * MINUTE_MS;
/** How long a bank may take to send back a refund that had succeeded. */
const REFUND_WATCH_MS = 30 * DAY_MS;

/** Finds events that never arrived, ends what is overdue, and sends the refunds that are owed. */
export const reconcileBookings: Job = {
  name: 'reconcile-bookings',
  everyMinutes: 1,
  async run(ctx) {
    // Asking first keeps the seats of a guest who paid in time but whose event was lost.
    await checkDuePayments(ctx);
    const lapsed = and(eq(bookings.status, 'pendingPayment'), lte(bookings.holdUntil, ctx.now()));
    await cancelAll(ctx, lapsed, 'holdLapsed');
    const unanswered = and(eq(bookings.status, 'paid'), lte(bookings.answerBy, ctx.now()));
    await cancelAll(ctx, unanswered, 'unanswered');
    await checkDuePayments(ctx);
  },
};

async function cancelAll(ctx: Context, which: SQL | undefined, reason: CancelReason) {
  for (const { id } of await ctx.db.select({ id: bookings.id }).from(bookings).where(which)) {
    await ctx.db.transaction(async (tx) => {
      await lockDeparturesOf(tx, eq(bookings.id, id));
      const [overdue] = await tx
        .select()
        .from(bookings)
        .where(and(eq(bookings.id, id), which));
      if (overdue) await cancel({ ctx, tx }, overdue, { reason });
    });
  }
}

async function checkDuePayments(ctx: Context): Promise<void> {
  const dueBy = ctx.now();
  for (let batch = await claim(ctx, dueBy); batch.length > 0; batch = await claim(ctx, dueBy)) {
    await Promise.all(
      batch.map((booking) =>
        checkPayment(ctx, booking).catch((error: unknown) =>
          ctx.log.warn({ err: withoutValues(error), bookingId: booking.id }, 'payment not checked'),
        ),
      ),
    );
  }
}

/** Claiming moves the time on, so a failure or a crash leads to a later retry. */
function claim({ db, now }: Context, dueBy: string) {
  const due = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(lte(bookings.checkAt, dueBy))
    .orderBy(bookings.checkAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return db
    .update(bookings)
    .set({ checkAt: isoAfter(now(), CHECK_AGAIN_MS) })
    .where(inArray(bookings.id, due))
    .returning();
}

async function checkPayment(ctx: Context, booking: BookingRow): Promise<void> {
  const processor = processorFor(ctx, booking.country);
  if (!processor) throw new Error(`No card processor is configured for ${booking.country}`);
  async function takeIn(payment: Payment) {
    for (const event of payment.events) await applyEvent(ctx, booking.country, event);
  }

  const mayStayOpen = booking.paidAt !== null || isHeld(booking, ctx.now());
  const payment = await processor[mayStayOpen ? 'lookUp' : 'expire'](booking.paymentRef);
  await takeIn(payment);

  const refund = await latestRefund(ctx.db, booking.id);
  const refunded = refund?.status === 'due' && (await sendRefund(ctx, processor, booking, refund));
  if (refunded) await takeIn(refunded);

  await changeBooking(ctx, eq(bookings.id, booking.id), async (locked, current) => {
    const latest = await latestRefund(locked.tx, booking.id);
    const isUndecided = current.paidAt === null && payment.status !== 'expired';
    if (isUndecided || latest?.status === 'due') return;
    await update(locked, current, { checkAt: latest ? nextRefundCheck(latest, ctx.now()) : null });
  });
}

function nextRefundCheck(refund: RefundRow, now: string): string | null {
  if (isUnfinished(refund)) return isoAfter(now, PENDING_REFUND_CHECK_MS);
  const isWatched =
    refund.status === 'succeeded' && now < isoAfter(refund.createdAt, REFUND_WATCH_MS);
  return isWatched ? isoAfter(now, DAY_MS) : null;
}

async function sendRefund(
  ctx: Context,
  processor: Processor,
  { id, paymentRef, amountMinor, currency }: BookingRow,
  refund: RefundRow,
): Promise<Payment | undefined> {
  try {
    const payment = await processor.refund(paymentRef, { id: refund.id, amountMinor, currency });
    await ctx.db
      .update(refunds)
      .set({ status: 'pending' })
      .where(and(eq(refunds.id, refund.id), eq(refunds.status, 'due')));
    return payment;
  } catch (error) {
    if (!(error instanceof ProcessorRefusal)) throw error;
    await changeBooking(ctx, eq(bookings.id, id), async (locked, booking) => {
      const latest = await latestRefund(locked.tx, id);
      if (latest?.id === refund.id && latest.status === 'due') {
        await failRefund(locked, booking, latest, error.message);
      }
    });
  }
}
