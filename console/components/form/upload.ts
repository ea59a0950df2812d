import { t } from '@/console/i18n';
import { MEGABYTE } from '@/core/bytes';
import { Refusal } from '@/core/refusal';

/** Refuses a large file here, sparing the upload that the server would cut off. */
export function uploadForm(file: File, { uploadMaxBytes }: { uploadMaxBytes: number }): FormData {
  if (file.size > uploadMaxBytes) {
    throw new Refusal(
      413,
      'tooLarge',
      t('shell.form.tooLarge', { megabytes: uploadMaxBytes / MEGABYTE }),
    );
  }
  const form = new FormData();
  form.append('file', file);
  return form;
}
