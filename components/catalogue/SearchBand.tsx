import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';

/** A search field for a screen's `band`. */
export function SearchBand(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.band}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
