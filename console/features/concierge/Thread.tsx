import { Button, Group, Paper, Stack, Text, Textarea, Title } from '@mantine/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newUuid } from 'uuid';

import { useWrite } from '@/console/api';
import { MAX_MESSAGE_LENGTH } from '@/core/api/concierge';
import { replyToRequest, type RequestDetail } from '@/core/api/conciergeStaff';

const BLANK = { id: '', body: '' };

export function Thread({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  // The id changes only with the text, so sending again after a timeout adds nothing.
  const [draft, setDraft] = useState(BLANK);
  const reply = useWrite(replyToRequest);
  const send = () =>
    reply.mutate({ params: { id: request.id }, body: draft }, { onSuccess: () => setDraft(BLANK) });
  return (
    <Stack gap="sm">
      <Title order={3} size="h4">
        {t('concierge.messages')}
      </Title>
      <Stack role="log" gap="xs">
        {request.messages.map(({ id, senderRole, body, at }) => {
          const isOurs = senderRole === 'agent';
          return (
            <Paper
              key={id}
              p="sm"
              maw="80%"
              bg={isOurs ? 'var(--mantine-primary-color-light)' : undefined}
              style={{ alignSelf: isOurs ? 'end' : 'start' }}
            >
              <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{body}</Text>
              <Text size="xs" c="dimmed">
                {`${isOurs ? t('concierge.facts.agent') : request.travellerName} · ${dayjs(at).format('D MMM HH:mm')}`}
              </Text>
            </Paper>
          );
        })}
      </Stack>
      <Group align="end" wrap="nowrap">
        <Textarea
          label={t('concierge.reply')}
          flex={1}
          maxLength={MAX_MESSAGE_LENGTH}
          readOnly={reply.isPending}
          value={draft.body}
          onChange={({ target }) => setDraft({ id: newUuid(), body: target.value })}
        />
        <Button w={110} disabled={!draft.body.trim()} loading={reply.isPending} onClick={send}>
          {t('concierge.send')}
        </Button>
      </Group>
    </Stack>
  );
}
