import type { Position } from '@/core/geo/distance';
import type { PaletteColor } from '@/core/look/palette';
import type { Box, Outline } from '@/core/maps/box';

type Toned = { tone?: PaletteColor };

export type MapDot = Position & Toned & { id: string; name?: string };
export type MapCircle = Position & Toned & { radiusM: number };
export type MapLine = Toned & { path: readonly Position[]; dashed?: boolean };
export type MapArea = Toned & { outline: Outline };

export type MapShapes = {
  areas?: readonly MapArea[];
  circles?: readonly MapCircle[];
  lines?: readonly MapLine[];
  dots?: readonly MapDot[];
};

export type ConsoleMapProps = MapShapes & {
  /** What the map shows, for screen readers. */
  label: string;
  height?: number;
  /** The camera moves only when these four numbers change. */
  focus: Box;
  /** What can be dragged: a pin, or the corners of an outline. */
  handles?: readonly Position[];
  handleShape?: 'pin' | 'corner';
  onHandleMove?: (index: number, to: Position) => void;
  onPress?: (at: Position, dotId: string | undefined) => void;
};
