import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCanvasProps, MapInsets } from '@/components/map/mapTypes';
import { atLeast, type Box } from '@/core/maps/box';

type MoveCamera = (box: Box, insets: MapInsets | undefined, animated: boolean) => void;

/** Moves the camera when the focus changes, and leaves it to the traveller in between. Pass no
 * `move` while the map has no size. */
export function useMapFocus(
  move: MoveCamera | undefined,
  { focus, focusKey, insets }: Pick<MapCanvasProps, 'focus' | 'focusKey' | 'insets'>,
): void {
  const reached = useRef<string>(undefined);
  const moveTo = useEffectEvent((target: string) => {
    if (!move || target === reached.current) return;
    move(atLeast(focus), insets, reached.current !== undefined);
    reached.current = target;
  });
  const target = `${focus.join()} ${focusKey}`;
  const canMove = move !== undefined;
  useEffect(() => moveTo(target), [target, canMove]);
}
