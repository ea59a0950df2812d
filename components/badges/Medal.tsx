import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';

import { medalShapes, STAR } from '@/components/badges/medalShapes';
import { enamels, metals, unstruck } from '@/constants/medals';
import { colors, typeStyles } from '@/constants/theme';
import type { Badge } from '@/core/api/badges';

const HEIGHT_TO_WIDTH = 1.25;
const RIBBON = 'M-27 -74H-6L10 -34H-10Z';
const RIBBON_STRIPE = 'M-19 -74H-14L2 -34H-2Z';
const PLAQUE = 'M-19 21H19L16 28.5L19 36H-19L-16 28.5Z';

type MedalProps = {
  badge: Pick<Badge, 'ruleType' | 'tier' | 'threshold'>;
  /** Its width. */
  size: number;
  locked?: boolean;
};

/** The rule gives a medal its shape, enamel and emblem, and the tier its metal. It is decoration: name it beside. */
export function Medal({ badge: { ruleType, tier, threshold }, size, locked = false }: MedalProps) {
  const gradientId = `metal${useId().replace(/\W/g, '')}`;
  const { rim, field, relief, lines } = medalShapes[ruleType];
  const metal = locked ? unstruck : metals[tier];
  const enamel = locked ? metal.shade : enamels[ruleType];
  const emblem = locked ? metal.edge : metal.shine;
  const polished = `url(#${gradientId})`;

  return (
    <Svg width={size} height={size * HEIGHT_TO_WIDTH} viewBox="-48 -74 96 120" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={metal.shine} />
          <Stop offset="0.4" stopColor={metal.body} />
          <Stop offset="0.6" stopColor={metal.shine} />
          <Stop offset="1" stopColor={metal.shade} />
        </LinearGradient>
      </Defs>
      {[-1, 1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d={RIBBON} fill={enamel} />
          <Path d={RIBBON_STRIPE} fill={metal.body} />
          {side < 0 && <Path d={RIBBON} fill={colors.shadow} />}
        </G>
      ))}
      {!locked && <Path d={rim} fill={colors.shadow} transform="translate(0 2.5)" />}
      <G stroke={metal.edge} strokeWidth={0.9} strokeLinejoin="round">
        <Path d={rim} fill={polished} />
        <Path d={field} fill={enamel} />
        <Path d={PLAQUE} fill={polished} />
      </G>
      {relief !== '' && <Path d={relief} fill={emblem} />}
      <Path d={lines} fill="none" stroke={emblem} strokeWidth={1.8} strokeLinecap="round" />
      {ruleType === 'regionComplete' && threshold === 1 ? (
        <Path d={STAR} fill={metal.edge} transform="translate(0 29)" />
      ) : (
        <SvgText
          y={33}
          textAnchor="middle"
          fontFamily={typeStyles.name.fontFamily}
          fontSize={typeStyles.label.fontSize}
          fill={locked ? colors.textSoft : colors.text}
        >
          {threshold}
        </SvgText>
      )}
    </Svg>
  );
}
