import { t } from '@/console/i18n';
import type { editorial } from '@/console/i18n/editorial';

export type FieldName = keyof typeof editorial.fields;

const moments = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const fieldLabel = (name: FieldName) => t(`editorial.fields.${name}`);
export const field = (name: FieldName) => ({ name, label: fieldLabel(name) });
export const momentText = (instant: string) => moments.format(new Date(instant));
export const lengthText = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
