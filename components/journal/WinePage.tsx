import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryPhoto } from '@/components/journal/EntryPhoto';
import { Stars } from '@/components/journal/Stars';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { MAX_RATING } from '@/core/journal/rules';
import type { LocalEntry } from '@/core/journal/unsent';
import { formatMoment } from '@/i18n/formats';
import { goBack } from '@/services/navigation';
import { showFailure, showToast } from '@/services/toast';
import { deleteFromJournal, saveToJournal } from '@/stores/journalWrites';

const PHOTO_SIDE = 240;

export function WinePage({ entry }: { entry: LocalEntry }) {
  const { t } = useTranslation();
  const { wineName, vintage, varietal, winery, rating, note, shared } = entry;
  const facts = [
    ['vintage', vintage],
    ['varietal', varietal],
    ['tasted', formatMoment(entry.createdAt, 'date')],
  ] as const;

  const save = (changed: LocalEntry) => saveToJournal(changed).catch(showFailure);

  function offerUndo() {
    goBack();
    showToast(t('journal.page.deleted', { wineName }), {
      label: t('common.undo'),
      onPress: () => save(entry),
    });
  }

  return (
    <>
      {entry.refusal && (
        <Banner tone="danger" title={t('journal.refused')} message={entry.refusal} />
      )}
      <Column align="center" gap="md">
        {(entry.photoFile ?? entry.photoKey) ? (
          <EntryPhoto entry={entry} side={PHOTO_SIDE} />
        ) : null}
        <Text role="heading" aria-level={2} variant="title" centred style={styles.name}>
          {wineName}
        </Text>
      </Column>
      <Card>
        <Column align="center">
          <Text variant="capitals" color="brand">
            {t('journal.page.myRating')}
          </Text>
          <Inline>
            <Stars rating={rating} height={24} />
            <Text aria-hidden variant="subheading">
              {t('journal.score', { rating, best: MAX_RATING })}
            </Text>
          </Inline>
        </Column>
        {note ? (
          <Text selectable variant="quote" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Card>
      <Inline wrap gap="md" align="flex-start">
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Column key={name} style={styles.fact}>
              <Fact label={t(`journal.fields.${name}`)} value={String(value)} />
            </Column>
          ))}
      </Inline>
      <RowGroup>
        {winery && (
          <Row
            icon="pin"
            title={winery.name}
            detail={winery.regionName}
            onPress={() => router.push(`/winery/${winery.id}`)}
          />
        )}
        <SwitchRow
          icon={shared ? 'people' : 'lock'}
          title={t('journal.editor.share')}
          detail={t(shared ? 'journal.editor.shareDetail' : 'journal.private')}
          value={shared}
          onChange={(next) => save({ ...entry, shared: next, updatedAt: new Date().toISOString() })}
        />
      </RowGroup>
      <Button
        kind="danger"
        icon="delete"
        label={t('journal.page.delete')}
        onPress={() => deleteFromJournal(entry).then(offerUndo, showFailure)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  note: { borderLeftWidth: 3, borderLeftColor: colors.gold, paddingLeft: space.md },
  fact: { width: '47%' },
});
