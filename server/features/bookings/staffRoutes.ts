import type { FastifyReply } from 'fastify';

import * as api from '@/core/api/bookingsStaff';
import * as hosting from '@/server/features/bookings/hosting';
import { readTroubledRefunds, retryRefund, settleByHand } from '@/server/features/bookings/refunds';
import { readTotals, statementCsv } from '@/server/features/bookings/statement';
import { operatorRoute, readOperator } from '@/server/features/marketplace/operators';
import { sendDownload } from '@/server/http/download';
import { route } from '@/server/http/route';

const done = () => ({});

function sendStatement(reply: FastifyReply, period: { from: string; to: string }, csv: string) {
  return sendDownload(reply, `statement-${period.from}-to-${period.to}.csv`, 'text/csv', csv);
}

export const staffRoutes = [
  operatorRoute(api.listWaitingBookings, async (ctx, { id }) => ({
    items: await hosting.readWaiting(ctx, id),
  })),
  operatorRoute(api.listGuestBookings, (ctx, { id }, { query }) =>
    hosting.readGuestBookings(ctx, id, query.cursor),
  ),
  operatorRoute(api.confirmBooking, (ctx, { id }, { params }) =>
    hosting.confirm(ctx, id, params.id).then(done),
  ),
  operatorRoute(api.declineBooking, (ctx, { id }, { params, body }) =>
    hosting.decline(ctx, id, params.id, body.note).then(done),
  ),
  operatorRoute(api.setAttendance, (ctx, { id }, { params, body }) =>
    hosting.markAttendance(ctx, id, params.id, body.attendance).then(done),
  ),
  operatorRoute(api.getManifest, (ctx, operator, { params }) =>
    hosting.readManifest(ctx, operator, params.id),
  ),
  operatorRoute(api.cancelDeparture, (ctx, { id }, { params, body }) =>
    hosting.cancelDeparture(ctx, id, params.id, body.note).then(done),
  ),
  operatorRoute(api.getStatementTotals, async (ctx, operator, { query }) => ({
    items: await readTotals(ctx, operator, query),
  })),
  operatorRoute(api.getStatementCsv, async (ctx, operator, { query, reply }) =>
    sendStatement(reply, query, await statementCsv(ctx, operator, query)),
  ),
  route(api.getOperatorStatementCsv, async (ctx, { params, query, reply }) =>
    sendStatement(reply, query, await statementCsv(ctx, await readOperator(ctx, params.id), query)),
  ),
  route(api.listTroubledRefunds, async (ctx) => ({ items: await readTroubledRefunds(ctx) })),
  route(api.retryRefund, (ctx, { params }) => retryRefund(ctx, params.id).then(done)),
  route(api.settleRefund, (ctx, { params, body }) =>
    settleByHand(ctx, params.id, body.note).then(done),
  ),
];
