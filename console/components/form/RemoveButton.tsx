import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { Confirm } from '@/console/components/form/Confirm';

type RemoveButtonProps = {
  label: string;
  /** Who or what it acts on. */
  subject: string;
  /** What will happen. */
  message: string;
  onRemove: () => void;
};

/** Takes something away from one row of a list, after asking. */
export function RemoveButton({ label, subject, message, onRemove }: RemoveButtonProps) {
  const { t } = useTranslation();
  const [isAsking, ask] = useDisclosure();
  return (
    <>
      <Button
        size="xs"
        variant="subtle"
        color="danger"
        aria-label={`${label}: ${subject}`}
        onClick={ask.open}
      >
        {label}
      </Button>
      {isAsking && (
        <Confirm
          title={subject}
          message={message}
          yes={label}
          no={t('shell.cancel')}
          onAnswer={(isYes) => {
            ask.close();
            if (isYes) onRemove();
          }}
        />
      )}
    </>
  );
}
