import type { FieldNotes } from '@/components/ui/FieldFrame';

/** Values are YYYY-MM-DD, or HH:mm in `time` mode, and belong to no time zone. */
export type DateFieldProps = FieldNotes & {
  mode?: 'date' | 'time';
  value: string;
  /** The earliest date. */
  min?: string;
  onChange: (value: string) => void;
};
