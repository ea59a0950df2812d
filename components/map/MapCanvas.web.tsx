import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { MapCredit } from '@/components/map/MapCredit';
import { MapFrame } from '@/components/map/MapFrame';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { SketchMap } from '@/components/map/SketchMap';
import { useMapFocus } from '@/components/map/useMapFocus';
import { useSplitPins } from '@/components/map/useSplitPins';
import type { LiveMap } from '@/components/map/web/liveMap';
import { overlayData, type OverlayName } from '@/components/map/web/overlayData';
import { serverAddress } from '@/services/serverAddress';

const FILL = { position: 'absolute', inset: 0 } as const;

export function MapCanvas(props: MapCanvasProps) {
  const { label, interactive = true, selectedPinId, traveller, insets, style } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LiveMap>();
  const [hasFailed, setHasFailed] = useState(false);
  // A screen under another has no size. Its map loads, and moves, only once it is seen.
  const [isShown, setIsShown] = useState(false);
  const [wasShown, setWasShown] = useState(false);
  if (isShown && !wasShown) setWasShown(true);
  const onPress = useEffectEvent((pinId?: string) =>
    pinId === undefined ? props.onPress?.() : props.onPinPress?.(pinId),
  );

  useEffect(() => {
    const element = container.current;
    if (!element || !wasShown) return;
    const life = new AbortController();
    const { signal } = life;
    const options = { container: element, origin: serverAddress, interactive, signal };
    import('@/components/map/web/liveMap')
      .then(({ openMap }) => openMap({ ...options, onPress: (pinId) => onPress(pinId) }))
      // No WebGL, or offline before the map's code was ever fetched.
      .then(setMap, () => setHasFailed(!signal.aborted));
    return () => life.abort();
  }, [interactive, wasShown]);

  useEffect(() => map?.describe(label), [map, label]);
  useMapFocus(isShown ? map?.focus : undefined, props);

  const reveal = useEffectEvent((pinId: string | undefined, covered: number) => {
    const pin = props.pins?.find(({ id }) => id === pinId);
    if (pin && interactive && isShown) void map?.reveal(pin, covered);
  });
  useEffect(() => reveal(selectedPinId, insets?.bottom ?? 0), [selectedPinId, insets?.bottom]);

  const { loose, stops, selected } = useSplitPins(props.pins, selectedPinId);
  const travellers = useMemo(() => (traveller ? [traveller] : []), [traveller]);
  useOverlay(map, 'pins', overlayData.pins, loose);
  useOverlay(map, 'stops', overlayData.stops, stops);
  useOverlay(map, 'selected', overlayData.selected, selected);
  useOverlay(map, 'routes', overlayData.routes, props.routes);
  useOverlay(map, 'areas', overlayData.areas, props.areas);
  useOverlay(map, 'circles', overlayData.circles, props.circles);
  useOverlay(map, 'captions', overlayData.captions, props.captions);
  useOverlay(map, 'traveller', overlayData.traveller, travellers);

  if (hasFailed) return <SketchMap {...props} />;
  return (
    <MapFrame
      style={style}
      onLayout={({ nativeEvent }) => setIsShown(nativeEvent.layout.height > 0)}
    >
      <div ref={container} style={FILL} />
      <MapCredit bottom={insets?.bottom} />
    </MapFrame>
  );
}

function useOverlay<Item>(
  map: LiveMap | undefined,
  name: OverlayName,
  toData: (items: readonly Item[]) => Parameters<LiveMap['show']>[1],
  items: readonly Item[] | undefined,
) {
  useEffect(() => map?.show(name, toData(items ?? [])), [map, name, toData, items]);
}
