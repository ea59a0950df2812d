import * as api from '@/core/api/bookings';
import { APP_SCHEME, bookingPath } from '@/core/bookings/links';
import { found, isRefusal, Refusal } from '@/core/refusal';
import type { Feature } from '@/server/feature';
import { processorWorkDue } from '@/server/features/bookings/changes';
import { openCardPage, returnUrlFor } from '@/server/features/bookings/checkout';
import {
  calendarFile,
  cancelOwnBooking,
  rateTour,
  refundOnCancelling,
} from '@/server/features/bookings/guests';
import { holdSeats } from '@/server/features/bookings/holds';
import { applyEvent } from '@/server/features/bookings/paymentEvents';
import { readBooking, readBookings } from '@/server/features/bookings/queries';
import { reconcileBookings } from '@/server/features/bookings/reconcile';
import { staffRoutes } from '@/server/features/bookings/staffRoutes';
import { sendDownload } from '@/server/http/download';
import { mountRoute } from '@/server/http/mountRoute';
import { route } from '@/server/http/route';
import { processorFor, startProcessors, stopProcessors } from '@/server/payments/processors';

const eventsRoute = route(api.receivePaymentEvent, async (ctx, { params, request }) => {
  const processor = found(processorFor(ctx, params.country), 'Processor');
  await applyEvent(ctx, params.country, processor.readEvent(String(request.body), request.headers));
  return {};
});

export const bookings: Feature = {
  routes: [
    route(api.createBooking, async (ctx, { user, body, request }) => {
      await holdSeats(ctx, user.id, body);
      const checkoutUrl = await openCardPage(
        ctx,
        await readBooking(ctx, user.id, body.id),
        returnUrlFor(ctx, request, body.returnTo, body.id),
      ).catch((error: unknown) => (isRefusal(error) ? undefined : Promise.reject(error)));
      return { ...(await readBooking(ctx, user.id, body.id)), checkoutUrl };
    }),
    route(api.listBookings, (ctx, { user, query }) => readBookings(ctx, user.id, query.cursor)),
    route(api.getBooking, (ctx, { user, params }) => readBooking(ctx, user.id, params.id)),
    route(api.openCheckout, async (ctx, { user, params, body, request }) => ({
      checkoutUrl: await openCardPage(
        ctx,
        await readBooking(ctx, user.id, params.id),
        returnUrlFor(ctx, request, body.returnTo, params.id),
      ),
    })),
    route(api.returnFromCheckout, (_, { params, reply }) =>
      reply.redirect(`${APP_SCHEME}:/${bookingPath(params.id)}`),
    ),
    route(api.quoteCancellation, async (ctx, { user, params }) => {
      const booking = await readBooking(ctx, user.id, params.id);
      // A quote of 0 is consent to forfeit, and a hold may be paid at any moment.
      if (!booking.paidAt)
        throw new Refusal(409, 'notPaid', 'Nothing has been paid: cancel with no quote');
      return { refundMinor: refundOnCancelling(booking, ctx.now()) };
    }),
    route(api.cancelBooking, async (ctx, { user, params, body }) => {
      await cancelOwnBooking(ctx, user.id, params.id, body.quotedRefundMinor);
      return readBooking(ctx, user.id, params.id);
    }),
    route(api.rateBooking, async (ctx, { user, params, body }) => {
      await rateTour(ctx, user.id, params.id, body.rating);
      return readBooking(ctx, user.id, params.id);
    }),
    route(api.getBookingCalendar, async (ctx, { user, params, reply }) => {
      const file = calendarFile(await readBooking(ctx, user.id, params.id));
      return sendDownload(reply, 'guided-tour.ics', 'text/calendar', file);
    }),
    ...staffRoutes,
  ],
  // A signature covers the exact bytes, so this route alone gets its JSON unparsed.
  plugin: (ctx) => async (app) => {
    app.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      async (_: unknown, body: string) => body,
    );
    mountRoute(app, ctx, eventsRoute);
  },
  jobs: [reconcileBookings],
  async start(ctx) {
    await startProcessors(ctx);
    ctx.broadcasts.on(processorWorkDue, () => ctx.jobs.nudge(reconcileBookings));
  },
  stop: stopProcessors,
};
