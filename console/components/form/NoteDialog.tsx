import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Group, Modal, Stack, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { describeFailure, queryClient } from '@/console/api';

type Note = { note: string };

type NoteDialogProps = {
  title: string;
  label: string;
  action: string;
  schema: z.ZodType<Note, Note>;
  onSend: (body: Note) => Promise<unknown>;
  onClose: () => void;
  /** What will happen. */
  children: ReactNode;
};

/** Asks for a few words before something that cannot be undone. */
export function NoteDialog({
  title,
  label,
  action,
  schema,
  onSend,
  onClose,
  children,
}: NoteDialogProps) {
  const { t } = useTranslation();
  const { register, handleSubmit, setError, formState } = useForm<Note>({
    resolver: zodResolver(schema),
  });
  const { errors, isSubmitting, isDirty } = formState;

  async function send(body: Note) {
    await onSend(body).then(onClose, (error) =>
      setError('root', { message: describeFailure(error) }),
    );
    void queryClient.invalidateQueries();
  }

  return (
    <Modal
      opened
      centered
      size="lg"
      padding="lg"
      title={<b>{title}</b>}
      withCloseButton={false}
      closeOnClickOutside={!isDirty}
      onClose={onClose}
    >
      <form noValidate onSubmit={handleSubmit(send)}>
        <Stack>
          {children}
          <Textarea
            data-autofocus
            rows={3}
            label={label}
            error={errors.note?.message}
            {...register('note')}
          />
          {errors.root && <Alert color="danger">{errors.root.message}</Alert>}
          <Group justify="end">
            <Button variant="subtle" onClick={onClose}>
              {t('shell.close')}
            </Button>
            <Button type="submit" color="wine" loading={isSubmitting}>
              {action}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
