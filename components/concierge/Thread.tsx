import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH, sendMessage, type Message } from '@/core/api/concierge';
import { useWrite } from '@/hooks/useApi';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { formatMoment } from '@/i18n/formats';

export function Thread({ messages }: { messages: Message[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('concierge.thread.title')}>
      {messages.length === 0 && <Text variant="secondary">{t('concierge.thread.empty')}</Text>}
      <Column role="log" aria-live="polite">
        {messages.map(({ id, senderRole, body, at }) => (
          <View key={id} style={[styles.bubble, styles[senderRole]]}>
            <Text selectable>{body}</Text>
            <Text variant="caption">{`${t(`concierge.thread.senders.${senderRole}`)} · ${formatMoment(at, 'dayTime')}`}</Text>
          </View>
        ))}
      </Column>
    </Section>
  );
}

export function Composer({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  // The id changes only with the text, so sending again after a timeout adds nothing.
  const [draft, setDraft] = useState({ id: '', body: '' });
  const send = useWrite(sendMessage);
  const hasText = draft.body.trim() !== '';
  useDiscardGuard(hasText);

  function submit() {
    const clear = () => setDraft((latest) => (latest === draft ? { id: '', body: '' } : latest));
    send.mutate({ params: { id: requestId }, body: draft }, { onSuccess: clear });
  }

  return (
    <Inline align="flex-end">
      <Column grow>
        <Field
          label={t('concierge.thread.write')}
          value={draft.body}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          onChangeText={(body) => setDraft({ id: randomUUID(), body })}
          onSubmitEditing={hasText ? submit : undefined}
        />
      </Column>
      <IconButton
        icon="send"
        color="onBrand"
        label={t('concierge.thread.send')}
        disabled={!hasText || send.isPending}
        onPress={submit}
        style={styles.send}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', gap: space.xxs, padding: space.md, borderRadius: radius.card },
  user: { alignSelf: 'flex-end', backgroundColor: colors.brandWash },
  agent: { alignSelf: 'flex-start', backgroundColor: colors.raised },
  send: {
    width: size.control,
    height: size.control,
    borderRadius: radius.md,
    backgroundColor: colors.brand,
  },
});
