import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FieldFrame, type FieldNotes } from '@/components/ui/FieldFrame';
import { Inline } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size } from '@/constants/theme';
import { RATINGS } from '@/core/journal/rules';

const STAR = 'M12 2.5l2.9 6.2 6.6.8-4.9 4.6 1.3 6.7-5.9-3.3-5.9 3.3 1.3-6.7-4.9-4.6 6.6-.8z';

export function Stars({ rating, height = 18 }: { rating: number; height?: number }) {
  const { t } = useTranslation();
  return (
    <Inline accessible role="img" aria-label={t('journal.stars', { count: rating })} gap="xxs">
      {RATINGS.map((star) => (
        <Star key={star} filled={star <= rating} height={height} />
      ))}
    </Inline>
  );
}

type StarsFieldProps = FieldNotes & { value: number; onChange: (rating: number) => void };

export function StarsField({ value, onChange, ...notes }: StarsFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame {...notes}>
      <Inline role="radiogroup" aria-label={notes.label} gap="xs">
        {RATINGS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t('journal.stars', { count: star })}
            onPress={() => onChange(star)}
            style={styles.target}
          >
            <Star filled={star <= value} height={36} />
          </Touchable>
        ))}
      </Inline>
    </FieldFrame>
  );
}

function Star({ filled, height }: { filled: boolean; height: number }) {
  return (
    <Svg width={height} height={height} viewBox="0 0 24 24">
      <Path
        d={STAR}
        fill={filled ? colors.gold : 'none'}
        stroke={filled ? colors.gold : colors.outline}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
