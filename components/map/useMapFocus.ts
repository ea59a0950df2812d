import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCanvasProps, MapInsets } from '@/components/map/mapTypes';
import { atLeast, type Box } from '@/core/maps/box';

type MoveCamera = (box: Box, insets: MapInsets | undefined, animated: boolean) => void;

/** Moves the camera when the focus changes, and leaves it to the traveller in between. */
export function useMapFocus(
  move: MoveCamera | undefined,
  { focus, focusKey, insets }: Pick<MapCanvasProps, 'focus' | 'focusKey' | 'insets'>,
): void {
  const hasMoved = useRef(false);
  const moveNow = useEffectEvent(() => {
    move?.(atLeast(focus), insets, hasMoved.current);
    hasMoved.current = move !== undefined;
  });
  const target = `${focus.join()} ${focusKey} ${move !== undefined}`;
  useEffect(() => moveNow(), [target]);
}
