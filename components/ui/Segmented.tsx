import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, radius, size, space } from '@/constants/theme';

type SegmentedProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onBrand' : 'brand';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <Text
              variant={options.length > 2 ? 'label' : 'strong'}
              color={ink}
              centred
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  segment: {
    // Sized by its label, so that a long word in large text is never cut.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
});
