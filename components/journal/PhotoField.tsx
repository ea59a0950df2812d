import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryPhoto } from '@/components/journal/EntryPhoto';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { pickSquarePhoto } from '@/services/photos';
import { showToast } from '@/services/toast';

const SIDE = 112;

type PhotoFieldProps = {
  entry: ComponentProps<typeof EntryPhoto>['entry'];
  /** Undefined keeps the entry's photo, and null removes it. */
  pickedUri: string | null | undefined;
  onChange: (pickedUri: string | null) => void;
};

export function PhotoField({ entry, pickedUri, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const shown = pickedUri === null ? { ...entry, photoKey: null, photoFile: undefined } : entry;
  const pickFrom = (source: 'camera' | 'library') => () =>
    pickSquarePhoto(source).then(
      (uri) => uri && onChange(uri),
      () => showToast(t('journal.editor.photoFailed')),
    );
  return (
    <Inline gap="gutter" align="flex-start">
      <EntryPhoto entry={shown} pickedUri={pickedUri ?? undefined} side={SIDE} />
      <Column grow>
        <Button
          compact
          kind="secondary"
          icon="camera"
          label={t('journal.editor.takePhoto')}
          onPress={pickFrom('camera')}
        />
        <Button
          compact
          kind="secondary"
          icon="photo"
          label={t('journal.editor.choosePhoto')}
          onPress={pickFrom('library')}
        />
        {(pickedUri ?? shown.photoFile ?? shown.photoKey) ? (
          <Button
            compact
            kind="quiet"
            label={t('journal.editor.removePhoto')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Column>
    </Inline>
  );
}
