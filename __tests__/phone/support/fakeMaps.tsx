import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** react-native-maps as plain views that keep their props. */
export default function MapView({ ref, ...props }: ViewProps & { ref?: Ref<object> }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates() {}, animateCamera() {} }));
  return <View testID="native-map" {...props} />;
}

export const Marker = (props: ViewProps) => <View testID="marker" {...props} />;
export const Polyline = (props: ViewProps) => <View testID="route" {...props} />;
export const Polygon = (props: ViewProps) => <View testID="area" {...props} />;
export const Circle = (props: ViewProps) => <View testID="circle" {...props} />;
