import { useEffect } from 'react';

import { useUser } from '@/hooks/useUser';
import { localPushGateway } from '@/services/push';
import { raisePushMessages } from '@/stores/pushMessages';

export function usePushMessages(): void {
  const { id } = useUser();
  useEffect(() => raisePushMessages(localPushGateway(), id), [id]);
}
