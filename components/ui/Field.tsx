import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldFrame, fieldStyles, type FieldNotes } from '@/components/ui/FieldFrame';
import { colors, space, typeStyles } from '@/constants/theme';
import { useTypingLocked } from '@/hooks/useTypingLocked';

type FieldProps = FieldNotes & TextInputProps;

export function Field({ label, hint, error, style, ...input }: FieldProps) {
  const { t } = useTranslation();
  const isLocked = useTypingLocked();
  return (
    <FieldFrame label={label} hint={isLocked ? t('common.typingLocked') : hint} error={error}>
      <TextInput
        aria-label={label}
        editable={!isLocked}
        placeholderTextColor={colors.textSoft}
        {...input}
        style={[
          fieldStyles.box,
          styles.text,
          input.multiline && styles.multiline,
          error ? fieldStyles.invalid : null,
          style,
        ]}
      />
    </FieldFrame>
  );
}

type FormFieldProps<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `Field` bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontSize: typeStyles.body.fontSize, color: colors.text, outlineColor: colors.brand },
  multiline: { minHeight: 110, paddingVertical: space.md, textAlignVertical: 'top' },
});
