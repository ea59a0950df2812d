import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Layout';
import { colors, radius, size } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH, sendMessage } from '@/core/api/concierge';
import { useWrite } from '@/hooks/useApi';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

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
  send: {
    width: size.control,
    height: size.control,
    borderRadius: radius.md,
    backgroundColor: colors.brand,
  },
});
