import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** A value under its label. Nothing, when there is no value. */
export function Fact({ label, value }: { label: string; value: string }) {
  if (!value) return null;
  return (
    <Column gap="xxs">
      <Text variant="capitals" color="brand">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}
