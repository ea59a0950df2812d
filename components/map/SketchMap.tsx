import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet } from 'react-native';

import { indexPins } from '@/components/map/clusters';
import { MapDisc } from '@/components/map/MapDisc';
import { MapFrame } from '@/components/map/MapFrame';
import { focusPadding } from '@/components/map/mapLook';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { pinImage } from '@/components/map/pinImages';
import { fitProjection } from '@/components/map/sketchProjection';
import { SketchShapes } from '@/components/map/SketchShapes';
import { useSplitPins } from '@/components/map/useSplitPins';
import { Button } from '@/components/ui/Button';
import { size, space } from '@/constants/theme';
import type { Position } from '@/core/geo/distance';
import { atLeast, type Box } from '@/core/maps/box';
import { PIN_SIZE, SELECTED_PIN_SCALE } from '@/core/maps/pinShape';

/** Where no real map can run: the same pins, routes and outlines on plain paper. */
export function SketchMap(props: MapCanvasProps) {
  const { label, interactive = true, selectedPinId, traveller, insets, onPinPress } = props;
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [closer, setCloser] = useState<{ box: Box; focus: string }>();
  const focus = `${props.focus.join()} ${props.focusKey}`;
  const isCloser = closer?.focus === focus;
  const projection = fitProjection(
    atLeast(isCloser ? closer.box : props.focus),
    frame,
    focusPadding(frame.height, insets),
  );

  const { loose, stops, selected } = useSplitPins(props.pins, selectedPinId);
  const markersIn = useMemo(() => indexPins(loose), [loose]);
  const { pins, clusters } = markersIn(projection.view, frame.width);

  function marker(
    key: string,
    at: Position & { name?: string },
    look: ReactNode,
    act?: () => void,
  ) {
    const { x, y } = projection.place(at);
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={at.name}
        disabled={!act}
        style={[styles.marker, { left: x, top: y }]}
        onPress={act}
      >
        {look}
      </Pressable>
    );
  }

  return (
    <MapFrame
      aria-label={label}
      style={props.style}
      pointerEvents={interactive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={props.onPress} />
      <SketchShapes {...props} projection={projection} />
      {[...pins.filter(({ id }) => id !== selectedPinId), ...selected].map((pin) => {
        const scale = pin.id === selectedPinId ? SELECTED_PIN_SCALE : 1;
        const [width, height] = [PIN_SIZE.width * scale, PIN_SIZE.height * scale];
        const image = (
          <Image
            source={pinImage(pin.tone, scale > 1)}
            style={{ width, height, top: -height / 2 }}
          />
        );
        return marker(pin.id, pin, image, () => onPinPress?.(pin.id));
      })}
      {clusters.map(({ key, count, box, ...at }) =>
        marker(key, at, <MapDisc figure={count} isCluster />, () =>
          setCloser({ box: box(), focus }),
        ),
      )}
      {stops.map((stop) =>
        marker(stop.id, stop, <MapDisc figure={stop.number} tone={stop.tone} />, () =>
          onPinPress?.(stop.id),
        ),
      )}
      {traveller &&
        marker('traveller', { ...traveller, name: t('map.you') }, <MapDisc tone="brand" />)}
      {isCloser && (
        <Button
          label={t('map.zoomOut')}
          kind="secondary"
          compact
          style={[styles.zoomOut, { top: insets?.top ?? 0 }]}
          onPress={() => setCloser(undefined)}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    margin: -size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  zoomOut: { position: 'absolute', left: 0, margin: space.md },
});
