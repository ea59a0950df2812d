import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typeStyles, type ColorName, type TextVariant } from '@/constants/theme';

const SOFT_VARIANTS: TextVariant[] = ['secondary', 'caption'];

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName; centred?: boolean };

export function Text({ variant = 'body', color, centred = false, style, ...props }: TextProps) {
  const ink = colors[color ?? (SOFT_VARIANTS.includes(variant) ? 'textSoft' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typeStyles[variant], { color: ink }, centred && { textAlign: 'center' }, style]}
    />
  );
}
