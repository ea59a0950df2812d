import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConfirmation } from '@/stores/confirmation';

/** Shows the question that `confirm` asks. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const { open } = useConfirmation();
  if (!open) return null;
  return (
    <Sheet visible title={open.title} onClose={() => open.answer(false)}>
      {open.message && <Text>{open.message}</Text>}
      <Column>
        <Button
          label={open.confirmLabel}
          kind={open.destructive ? 'danger' : 'primary'}
          onPress={() => open.answer(true)}
        />
        <Button
          label={open.cancelLabel ?? t('common.cancel')}
          kind="quiet"
          onPress={() => open.answer(false)}
        />
      </Column>
    </Sheet>
  );
}
