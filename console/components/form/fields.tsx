import { NumberInput, Select, Switch, Textarea, TextInput, type SelectProps } from '@mantine/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';

type FieldProps = { name: string; label: string; description?: string; placeholder?: string };

const HINT_LAST: SelectProps['inputWrapperOrder'] = ['label', 'input', 'error', 'description'];

/** Binds an input to the surrounding form. */
function useField<Props extends FieldProps>({ name, ...rest }: Props) {
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref } = field;
  const input = {
    ...rest,
    ref,
    onBlur,
    inputWrapperOrder: HINT_LAST,
    error: fieldState.error?.message,
  };
  return { value, onChange, input };
}

/** `nullable` fields store null, not empty text. */
export function TextField({ nullable, ...props }: FieldProps & { nullable?: boolean }) {
  const { value, onChange, input } = useField(props);
  return (
    <TextInput
      {...input}
      data-autofocus={['name', 'title'].includes(props.name) || undefined}
      value={value ?? ''}
      onChange={({ target }) => onChange(nullable && !target.value.trim() ? null : target.value)}
    />
  );
}

export function ProseField(props: FieldProps) {
  const { value, onChange, input } = useField(props);
  return (
    <Textarea {...input} autosize minRows={4} maxRows={12} value={value} onChange={onChange} />
  );
}

export function NumberField(props: FieldProps & { suffix?: string }) {
  const { value, onChange, input } = useField(props);
  // Half-typed numbers, such as "-41." or "173.80", arrive as text and must stay as typed.
  const [typed, setTyped] = useState<string | number>('');
  const numberIn = (text: string | number) =>
    Number.isNaN(parseFloat(`${text}`)) ? null : Number(text);
  return (
    <NumberInput
      {...input}
      hideControls
      value={numberIn(typed) === value ? typed : (value ?? '')}
      onChange={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
    />
  );
}

export function SwitchField({ name, ...words }: FieldProps) {
  const { value, onChange } = useController({ name }).field;
  return <Switch {...words} checked={value} onChange={onChange} />;
}

export type ChoiceProps = FieldProps &
  Pick<SelectProps, 'data' | 'searchable' | 'clearable' | 'disabled'> & {
    onPick?: (value: string | null) => void;
  };

export function ChoiceField({ onPick, ...props }: ChoiceProps) {
  const { value, onChange, input } = useField(props);
  return (
    <Select
      {...input}
      allowDeselect={false}
      value={value}
      onChange={(picked) => {
        onChange(picked);
        onPick?.(picked);
      }}
    />
  );
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
) {
  return values.map((value) => ({ value, label: labelOf(value) }));
}
