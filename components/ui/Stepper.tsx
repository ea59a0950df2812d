import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, size } from '@/constants/theme';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Text style={styles.label}>{label}</Text>
      <IconButton
        icon="remove"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
        style={styles.step}
      />
      <Text variant="subheading" centred aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
        style={styles.step}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  step: { backgroundColor: colors.brandWash },
  value: { minWidth: size.touch },
});
