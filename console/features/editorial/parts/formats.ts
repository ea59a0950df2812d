import { t } from '@/console/i18n';
import type { editorial } from '@/console/i18n/editorial';
import { MEGABYTE } from '@/core/api/editorialStaff';
import { Refusal } from '@/core/refusal';

export type FieldName = keyof typeof editorial.fields;

const moments = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const fieldLabel = (name: FieldName) => t(`editorial.fields.${name}`);
export const momentText = (instant: string) => moments.format(new Date(instant));
export const lengthText = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Refuses a large file here, sparing the upload that the server would cut off. */
export function uploadForm(file: File, { uploadMaxBytes }: { uploadMaxBytes: number }): FormData {
  if (file.size > uploadMaxBytes) {
    throw new Refusal(
      413,
      'tooLarge',
      t('editorial.audio.tooLarge', { megabytes: uploadMaxBytes / MEGABYTE }),
    );
  }
  const form = new FormData();
  form.append('file', file);
  return form;
}
