import { deleteAccount, previewDeletion } from '@/core/api/deletion';
import type { Feature } from '@/server/feature';
import { previewClosing } from '@/server/features/bookings/closing';
import { closeAccount, purgeClosedAccounts } from '@/server/features/deletion/closing';
import { route } from '@/server/http/route';

export const deletion: Feature = {
  routes: [
    route(previewDeletion, async (ctx, { user }) => ({
      bookings: await previewClosing(ctx, user.id),
    })),
    route(deleteAccount, async (ctx, { user }) => {
      await closeAccount(ctx, user.id);
      return {};
    }),
  ],
  jobs: [{ name: 'purge-closed-accounts', everyMinutes: 60, run: purgeClosedAccounts }],
};
