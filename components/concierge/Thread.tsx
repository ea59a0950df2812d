import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Message } from '@/core/api/concierge';
import { dotted, formatMoment } from '@/i18n/formats';

export function Thread({ messages }: { messages: Message[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('concierge.thread.title')}>
      {messages.length === 0 && <Text variant="secondary">{t('concierge.thread.empty')}</Text>}
      <Column role="log" aria-live="polite">
        {messages.map(({ id, senderRole, body, at }) => (
          <View key={id} style={[styles.bubble, styles[senderRole]]}>
            <Text selectable>{body}</Text>
            <Text variant="caption">
              {dotted([t(`concierge.thread.senders.${senderRole}`), formatMoment(at, 'dayTime')])}
            </Text>
          </View>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', gap: space.xxs, padding: space.md, borderRadius: radius.card },
  user: { alignSelf: 'flex-end', backgroundColor: colors.brandWash },
  agent: { alignSelf: 'flex-start', backgroundColor: colors.raised },
});
