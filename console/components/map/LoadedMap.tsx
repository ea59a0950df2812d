import 'maplibre-gl/dist/maplibre-gl.css';

import {
  Map as MapLibre,
  Marker,
  NavigationControl,
  ScaleControl,
  setWorkerUrl,
  type GeoJSONSource,
  type LngLat,
  type MapMouseEvent,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ConsoleMapProps } from '@/console/components/map/mapTypes';
import { DOT_LAYER, SHAPE_LAYERS, SHAPE_SOURCE, shapeData } from '@/console/components/map/shapes';
import { palette } from '@/core/look/palette';
import { baseMapStyle, MAP_CREDIT } from '@/core/maps/style';

setWorkerUrl(workerUrl);

/** Six decimals are ten centimetres. */
function positionOf(lngLat: LngLat) {
  const { lat, lng } = lngLat.wrap();
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function openMap(container: HTMLElement): MapLibre {
  const style = baseMapStyle(window.location.origin);
  style.sources[SHAPE_SOURCE] = { type: 'geojson', data: shapeData({}) };
  style.layers.push(...SHAPE_LAYERS);
  const attributionControl = { compact: false, customAttribution: MAP_CREDIT };
  return new MapLibre({ container, style, attributionControl, dragRotate: false, maxZoom: 18 })
    .addControl(new NavigationControl({ showCompass: false }))
    .addControl(new ScaleControl(), 'top-left');
}

function cornerElement(): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText = `width:14px;height:14px;border-radius:4px;background:${palette.raised};border:3px solid ${palette.brand}`;
  return element;
}

export default function LoadedMap(props: ConsoleMapProps) {
  const { label, focus, areas, circles, lines, dots, handles, handleShape = 'pin' } = props;
  const [west, south, east, north] = focus;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();

  const onClick = useEffectEvent(({ target, point, lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target !== target.getCanvas()) return;
    const [dot] = target.queryRenderedFeatures(point, { layers: [DOT_LAYER] });
    props.onPress?.(positionOf(lngLat), dot?.properties.id);
  });
  const onDrop = useEffectEvent((index: number, marker: Marker) =>
    props.onHandleMove?.(index, positionOf(marker.getLngLat())),
  );

  useEffect(() => {
    if (!container.current) return undefined;
    const opened = openMap(container.current);
    opened.on('style.load', () => {
      opened.on('click', (event) => onClick(event));
      setMap(opened);
    });
    return () => opened.remove();
  }, []);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  useEffect(() => {
    map?.fitBounds([west, south, east, north], { padding: 36, maxZoom: 16, animate: false });
  }, [map, west, south, east, north]);

  useEffect(() => {
    const data = shapeData({ areas, circles, lines, dots });
    void map?.getSource<GeoJSONSource>(SHAPE_SOURCE)?.setData(data);
  }, [map, areas, circles, lines, dots]);

  useEffect(() => {
    if (!map || !handles) return undefined;
    const markers = handles.map((at, index) => {
      const look = handleShape === 'pin' ? { color: palette.wine } : { element: cornerElement() };
      const marker = new Marker({ ...look, draggable: true }).setLngLat(at).addTo(map);
      marker.on('dragend', () => onDrop(index, marker));
      return marker;
    });
    return () => markers.forEach((marker) => marker.remove());
  }, [map, handles, handleShape]);

  return <div ref={container} style={{ height: '100%' }} />;
}
