import type { CSSProperties } from 'react';

import type { DateFieldProps } from '@/components/ui/DateField.types';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { colors, radius, size, space, typeStyles } from '@/constants/theme';

export function DateField({ mode = 'date', value, min, onChange, ...notes }: DateFieldProps) {
  return (
    <FieldFrame {...notes}>
      <input
        aria-label={notes.label}
        type={mode}
        value={value}
        min={min}
        style={inputStyle}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.control,
  padding: `0 ${space.card}px`,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.md,
  background: colors.raised,
  color: colors.text,
  font: `${typeStyles.body.fontSize}px system-ui, sans-serif`,
};
