import type { BadgeRule, BadgeTier } from '@/core/badges/terms';
import { palette } from '@/core/look/palette';

type Metal = { shine: string; body: string; shade: string; edge: string };

export const metals: Record<BadgeTier, Metal> = {
  bronze: { shine: '#F3CBA0', body: '#C5834A', shade: '#8F5225', edge: '#5F3414' },
  silver: { shine: '#FFFFFF', body: '#C9CED3', shade: '#8D959D', edge: '#555C64' },
  gold: { shine: '#FFF0B3', body: '#E5B53C', shade: '#B17D12', edge: '#74500A' },
};

/** A locked medal is a blank pressed into the paper. */
export const unstruck: Metal = {
  shine: palette.raised,
  body: '#E2D9C4',
  shade: '#D3C9B1',
  edge: palette.outline,
};

export const enamels: Record<BadgeRule, string> = {
  visitCount: palette.wine,
  regionCount: palette.brand,
  countryCount: '#1F4368',
  regionComplete: '#472A5E',
};
