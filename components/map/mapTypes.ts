import type { StyleProp, ViewStyle } from 'react-native';

import type { Position } from '@/core/geo/distance';
import type { Box, Outline } from '@/core/maps/box';
import type { MapTone } from '@/core/maps/pinShape';

export type { MapTone };

export type MapPin = Position & {
  id: string;
  /** Written beside the pin where there is room. */
  name?: string;
  /** Wine red unless given. */
  tone?: MapTone;
  /** Makes it a numbered stop, which is never folded into a cluster. */
  number?: number;
};

export type MapRoute = { id: string; path: readonly Position[]; tone?: MapTone; dashed?: boolean };

/** `strength` is the fill's opacity, from 0 to 1. */
export type MapArea = { id: string; outline: Outline; tone?: MapTone; strength?: number };

export type MapCircle = Position & {
  id: string;
  radiusM: number;
  tone?: MapTone;
  strength?: number;
};

/** The name of a region, shown from far enough out to see it whole. */
export type MapCaption = Position & { id: string; text: string };

/** Points along each edge that something else covers. */
export type MapInsets = { top?: number; bottom?: number };

/** Memoise the lists: a new list is drawn anew. */
export type MapCanvasProps = {
  /** What the map shows, for screen readers. Offer its contents in a list as well. */
  label: string;
  /** The map moves whenever these numbers change. See `boxAround` and `boxNear`. */
  focus: Box;
  /** Change it to return to an unchanged `focus`. */
  focusKey?: string | number;
  pins?: readonly MapPin[];
  selectedPinId?: string;
  routes?: readonly MapRoute[];
  areas?: readonly MapArea[];
  circles?: readonly MapCircle[];
  captions?: readonly MapCaption[];
  traveller?: Position;
  insets?: MapInsets;
  /** False for a picture inside a scrolling page. */
  interactive?: boolean;
  onPinPress?: (id: string) => void;
  /** A press that hit no pin. */
  onPress?: () => void;
  /** Fills its parent unless given a height. */
  style?: StyleProp<ViewStyle>;
};
