import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, radius, size, space } from '@/constants/theme';

export type FieldNotes = { label: string; hint?: string; error?: string };

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldNotes & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="brand">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          variant="caption"
          color={error ? 'danger' : undefined}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

type PickerFieldProps = FieldNotes & {
  value?: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
};

/** Looks like a field, and opens a picker. */
export function PickerField({
  value,
  placeholder,
  icon = 'down',
  onPress,
  ...notes
}: PickerFieldProps) {
  return (
    <FieldFrame {...notes}>
      <Touchable
        aria-label={`${notes.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, fieldStyles.line, notes.error ? fieldStyles.invalid : null]}
      >
        <Text color={value ? 'text' : 'textSoft'} style={fieldStyles.fill}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </FieldFrame>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.card,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  invalid: { borderColor: colors.danger },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1, minWidth: 0 },
});
