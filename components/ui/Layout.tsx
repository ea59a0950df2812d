import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

type StackProps = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room left in its parent. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
};

export function Column({ gap = 'sm', grow, align, style, ...props }: StackProps) {
  return (
    <View {...props} style={[{ gap: space[gap], alignItems: align }, grow && { flex: 1 }, style]} />
  );
}

type InlineProps = StackProps & { wrap?: boolean; spread?: boolean };

/** Children side by side. */
export function Inline({ wrap, spread, align = 'center', style, ...props }: InlineProps) {
  const flow: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : undefined,
    justifyContent: spread ? 'space-between' : undefined,
  };
  return <Column {...props} align={align} style={[flow, style]} />;
}
