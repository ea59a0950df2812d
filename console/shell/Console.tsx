import { useEffect } from 'react';

import { queryClient, useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { useStaffSession } from '@/console/session';
import { Frame } from '@/console/shell/Frame';
import { SignIn } from '@/console/shell/SignIn';
import { getMe } from '@/core/api/accounts';
import { keepSocketOpen } from '@/core/api/liveSocket';

export function Console() {
  const { token } = useStaffSession();
  return token ? <SignedIn token={token} /> : <SignIn />;
}

function SignedIn({ token }: { token: string }) {
  useEffect(
    () =>
      keepSocketOpen({
        baseUrl: window.location.origin,
        token,
        open: (url) => new WebSocket(url),
        onMessage: () => void queryClient.invalidateQueries(),
      }),
    [token],
  );
  return <Loaded read={useRead(getMe)}>{(user) => <Frame user={user} />}</Loaded>;
}
