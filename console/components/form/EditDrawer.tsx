import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Box, Button, Drawer, Group, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { describeFailure, queryClient } from '@/console/api';
import { Confirm } from '@/console/components/form/Confirm';
import { palette } from '@/core/look/palette';

type EditDrawerProps<Values extends FieldValues> = {
  title: string;
  size: number;
  schema: z.ZodType<Values, FieldValues>;
  initial: FieldValues;
  onSave: (values: Values, changed: Partial<Values>) => Promise<unknown>;
  onClose: () => void;
  /** Sits beside the Save button. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A form in a drawer, which asks before it loses anything. */
export function EditDrawer<Values extends FieldValues>(props: EditDrawerProps<Values>) {
  const { title, size, schema, onSave, onClose, footer, children } = props;
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [initial] = useState(props.initial);
  const form = useForm<FieldValues, unknown, Values>({
    defaultValues: initial,
    resolver: zodResolver(schema, {
      error: ({ code }) => (code === 'invalid_type' ? t('shell.form.needed') : undefined),
    }),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  // Saving now would keep the audio that is being replaced.
  const isUploading = useIsMutating() > 0;
  const close = () => (isDirty ? setAsking(true) : onClose());
  useWindowEvent('beforeunload', (event) => isDirty && event.preventDefault());

  async function save(values: Values) {
    const changed = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name]),
    );
    try {
      await onSave(values, Object.fromEntries(changed) as Partial<Values>);
    } catch (error) {
      return form.setError('root', { message: describeFailure(error) });
    }
    notifications.show({
      message: t('shell.form.saved'),
      withCloseButton: false,
      position: 'bottom-left',
    });
    onClose();
    void queryClient.invalidateQueries();
  }

  const problem =
    errors.root?.message ?? (Object.keys(errors).length > 0 && t('shell.form.checkFields'));
  return (
    <Drawer
      opened
      position="right"
      size={size}
      padding="lg"
      onClose={close}
      closeOnEscape={!isAsking}
      closeButtonProps={{ 'aria-label': t('shell.close') }}
      title={
        <Text component="span" ff="heading" fz={24} fw={600} c="brand" lineClamp={1}>
          {title}
        </Text>
      }
      styles={{
        content: { display: 'flex', flexDirection: 'column' },
        body: { flex: 1, minHeight: 0, padding: 0 },
      }}
    >
      <FormProvider {...form}>
        <form
          noValidate
          onSubmit={form.handleSubmit(save)}
          style={{ display: 'flex', flexDirection: 'column', height: '100%' }}
        >
          <Box px="lg" pb="lg" flex={1} style={{ overflowY: 'auto' }}>
            {children}
          </Box>
          <Stack bg={palette.card} px="lg" py="sm" gap="xs">
            {problem && (
              <Alert color="danger" py="xs">
                {problem}
              </Alert>
            )}
            <Group>
              {footer}
              <Button variant="subtle" ml="auto" onClick={close}>
                {t('shell.cancel')}
              </Button>
              <Button type="submit" miw={110} loading={isSubmitting || isUploading}>
                {t('shell.save')}
              </Button>
            </Group>
          </Stack>
        </form>
      </FormProvider>
      {isAsking && (
        <Confirm
          title={t('shell.form.discardTitle')}
          message={t('shell.form.discardMessage')}
          yes={t('shell.form.discard')}
          no={t('shell.form.keepEditing')}
          onAnswer={(isYes) => (isYes ? onClose() : setAsking(false))}
        />
      )}
    </Drawer>
  );
}
