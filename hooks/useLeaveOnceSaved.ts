import { useEffect } from 'react';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { goBack } from '@/services/navigation';

type FormState = { isDirty: boolean; isSubmitSuccessful: boolean };

/** Goes back when a form has been saved. Until then, leaving it with changes asks first. */
export function useLeaveOnceSaved({ isDirty, isSubmitSuccessful }: FormState): void {
  useDiscardGuard(isDirty && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) goBack();
  }, [isSubmitSuccessful]);
}
