import * as api from '@/core/api/concierge';
import * as staff from '@/core/api/conciergeStaff';
import type { Feature } from '@/server/feature';
import { readDetail, readQueue, readSettled } from '@/server/features/concierge/queue';
import { changeStatus, requestsOf, submitRequest } from '@/server/features/concierge/requests';
import { addMessage, readThread } from '@/server/features/concierge/threads';
import { route } from '@/server/http/route';

export const concierge: Feature = {
  routes: [
    route(api.requestTasting, (ctx, { user, body }) => submitRequest(ctx, user, body)),
    route(api.listRequests, (ctx, { user, query }) => requestsOf(ctx, user.id, query.cursor)),
    route(api.getRequest, (ctx, { user, params }) =>
      readThread(ctx, { ...params, userId: user.id }),
    ),
    route(api.cancelRequest, (ctx, { user, params }) =>
      changeStatus(ctx, { ...params, userId: user.id }, { status: 'cancelled' }),
    ),
    route(api.sendMessage, (ctx, { user, params, body }) =>
      addMessage(ctx, { ...params, userId: user.id }, 'user', body),
    ),

    route(staff.listQueue, (ctx, { query }) => readQueue(ctx, query.cursor)),
    route(staff.listSettled, (ctx, { query }) => readSettled(ctx, query.cursor)),
    route(staff.getRequestDetail, (ctx, { params }) => readDetail(ctx, params.id)),
    route(staff.claimRequest, async (ctx, { user, params }) => {
      await changeStatus(ctx, params, { status: 'inProgress', agentId: user.id });
      return {};
    }),
    route(staff.confirmRequest, async (ctx, { user, params, body }) => {
      await changeStatus(ctx, params, { status: 'confirmed', agentId: user.id, ...body });
      return {};
    }),
    route(staff.declineRequest, async (ctx, { user, params, body }) => {
      await changeStatus(ctx, params, { status: 'declined', agentId: user.id, ...body });
      return {};
    }),
    route(staff.replyToRequest, (ctx, { params, body }) => addMessage(ctx, params, 'agent', body)),
  ],
};
