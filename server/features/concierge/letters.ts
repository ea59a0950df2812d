import dayjs from 'dayjs';

import type { TastingRequest } from '@/core/api/concierge';
import type { Letter } from '@/server/adapters/courier';

/** Nothing for what the traveller did themselves. */
export function statusLetter(request: TastingRequest): Letter | undefined {
  const tasting = `${request.winery.name} on ${dayjs(request.date).format('dddd D MMMM YYYY')}`;
  switch (request.status) {
    case 'inProgress':
      return {
        subject: 'We are arranging your tasting',
        text: `Our concierge is arranging your tasting at ${tasting}.`,
      };
    case 'confirmed':
      return {
        subject: 'Your tasting is confirmed',
        text: `Your tasting for ${request.partySize} at ${tasting} is confirmed for ${request.confirmedTime}, local time.`,
      };
    case 'declined':
      return {
        subject: 'We could not book your tasting',
        text: `We could not book your tasting at ${tasting}: ${request.declineReason}`,
      };
    default:
      return undefined;
  }
}

export function replyLetter(wineryName: string, reply: string): Letter {
  return {
    subject: 'A message from the concierge',
    text: `About your tasting at ${wineryName}:\n\n${reply}\n\nAnswer in the app, under Concierge.`,
  };
}
