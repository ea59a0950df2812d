import { useMutation } from '@tanstack/react-query';

import { useUser } from '@/hooks/useUser';
import { refreshReads } from '@/services/queries';
import { showFailure } from '@/services/toast';
import { updateUser } from '@/stores/session';

/** The account's settings. A switch moves at once, and moves back if the server does not take the change. */
export function useUserSwitches() {
  const { mutate, variables, isPending } = useMutation({
    mutationFn: updateUser,
    onError: showFailure,
    onSuccess: refreshReads,
  });
  return { shown: { ...useUser(), ...(isPending && variables) }, change: mutate };
}
