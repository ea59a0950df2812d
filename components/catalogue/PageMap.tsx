import { StyleSheet } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { space } from '@/constants/theme';

/** A still map from edge to edge, at the top of a scrolling page. */
export function PageMap({ height, ...map }: MapCanvasProps & { height: number }) {
  return <MapCanvas {...map} interactive={false} style={[styles.bleed, { height }]} />;
}

const styles = StyleSheet.create({
  bleed: { marginTop: -space.gutter, marginHorizontal: -space.gutter, marginBottom: -space.sm },
});
