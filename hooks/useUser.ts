import { useState } from 'react';

import type { User } from '@/core/api/accounts';
import { useSession } from '@/stores/session';

/** For screens behind sign-in. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  // A screen may render once more on its way out, after signing out.
  const [userOnMount] = useState(user);
  const shown = user ?? userOnMount;
  if (!shown) throw new Error('useUser needs a signed-in user');
  return shown;
}
