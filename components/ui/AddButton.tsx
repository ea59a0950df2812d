import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { colors, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useClearance';

const DIAMETER = 60;

type AddButtonProps = { label: string; onPress: () => void };

/** The round button at the bottom right of a list. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const bottom = useBottomClearance();
  return (
    <IconButton
      icon="add"
      color="onBrand"
      floating
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.gutter,
    width: DIAMETER,
    height: DIAMETER,
    backgroundColor: colors.brand,
  },
});
