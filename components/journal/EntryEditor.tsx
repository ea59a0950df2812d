import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoField } from '@/components/journal/PhotoField';
import { StarsField } from '@/components/journal/Stars';
import { WineryField } from '@/components/journal/WineryField';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Layout';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { LocalEntry } from '@/core/journal/unsent';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useLeaveOnceSaved } from '@/hooks/useLeaveOnceSaved';

type EntryEditorProps = { existing?: LocalEntry; wineryId?: string };

export function EntryEditor({ existing, wineryId }: EntryEditorProps) {
  const { t } = useTranslation();
  const { control, formState, keptPhoto, save } = useEntryForm(existing, wineryId ?? null);
  const { field: photo } = useController({ control, name: 'pickedUri' });
  const { field: rating } = useController({ control, name: 'rating' });
  const { field: winery } = useController({ control, name: 'wineryId' });
  const { field: shared } = useController({ control, name: 'shared' });
  const wineName = useWatch({ control, name: 'wineName' });
  const { errors, isSubmitting } = formState;
  useLeaveOnceSaved(formState);

  return (
    <Screen
      title={t(existing ? 'journal.editor.editTitle' : 'journal.editor.newTitle')}
      offlineBanner={false}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label={t('common.save')} busy={isSubmitting} onPress={save} />
        </>
      }
    >
      <PhotoField
        entry={{ ...keptPhoto, wineName }}
        pickedUri={photo.value}
        onChange={photo.onChange}
      />
      <FormField
        control={control}
        name="wineName"
        label={t('journal.fields.wineName')}
        autoCapitalize="words"
      />
      <StarsField
        label={t('journal.fields.rating')}
        value={rating.value}
        error={errors.rating?.message}
        onChange={rating.onChange}
      />
      <Inline gap="md" align="flex-start">
        <View style={styles.vintage}>
          <FormField
            control={control}
            name="vintage"
            label={t('journal.fields.vintage')}
            inputMode="numeric"
            maxLength={4}
          />
        </View>
        <Column grow>
          <FormField
            control={control}
            name="varietal"
            label={t('journal.fields.varietal')}
            autoCapitalize="words"
          />
        </Column>
      </Inline>
      <FormField multiline control={control} name="note" label={t('journal.fields.note')} />
      <Inline align="flex-end">
        <Column grow>
          <WineryField
            label={t('journal.fields.winery')}
            value={winery.value}
            onChange={winery.onChange}
          />
        </Column>
        {winery.value ? (
          <IconButton
            icon="close"
            label={t('journal.editor.unpin')}
            onPress={() => winery.onChange(null)}
          />
        ) : null}
      </Inline>
      <RowGroup>
        <SwitchRow
          icon="people"
          title={t('journal.editor.share')}
          detail={t('journal.editor.shareDetail')}
          value={shared.value}
          onChange={shared.onChange}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ vintage: { width: '32%' } });
