import 'maplibre-gl/dist/maplibre-gl.css';

import type { FeatureCollection } from 'geojson';
import { LngLat, Map as MapLibre, setWorkerUrl, type GeoJSONSource, type Point } from 'maplibre-gl';

import { CAMERA_MS, CLUSTERING, focusPadding, PIN_CLEARANCE } from '@/components/map/mapLook';
import type { MapInsets } from '@/components/map/mapTypes';
import { overlayData, type OverlayName } from '@/components/map/web/overlayData';
import {
  AREA_LAYER,
  GROUND_LAYERS,
  MARKER_LAYERS,
  PRESSABLE_LAYERS,
} from '@/components/map/web/overlayLayers';
import type { Position } from '@/core/geo/distance';
import type { Box } from '@/core/maps/box';
import { MAP_TONES, pinSvg } from '@/core/maps/pinShape';
import { baseMapStyle, FIRST_DETAIL_LAYER, FIRST_LABEL_LAYER } from '@/core/maps/style';

const ZOOMS = { min: -1, max: 17 };
const FARTHEST_LATITUDE = 75;
const PIN_PIXEL_RATIO = 3;
const FINGER_REACH = 10;

type LiveMapOptions = {
  container: HTMLElement;
  origin: string;
  interactive: boolean;
  signal: AbortSignal;
  /** With the id of the pin that was hit, if any. */
  onPress: (pinId: string | undefined) => void;
};

export type LiveMap = Awaited<ReturnType<typeof openMap>>;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

// The build copies the worker here.
setWorkerUrl(`${process.env.EXPO_BASE_URL ?? ''}/maplibre-gl-worker.mjs`);

/** The only module that loads MapLibre, so that importing it late keeps it out of the first load. */
export async function openMap(options: LiveMapOptions) {
  const { container, origin, interactive, signal, onPress } = options;
  const pinImages = await Promise.all(MAP_TONES.map(loadPinImage));
  signal.throwIfAborted();
  const map = new MapLibre({
    container,
    interactive,
    style: styleWithOverlays(origin),
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    minZoom: ZOOMS.min,
    maxZoom: ZOOMS.max,
    // By default the world must fill the height, which leaves a phone too narrow for two continents.
    transformConstrain: ({ lng, lat }, zoom) => ({
      center: new LngLat(lng, clamp(lat, -FARTHEST_LATITUDE, FARTHEST_LATITUDE)),
      zoom: clamp(zoom, ZOOMS.min, ZOOMS.max),
    }),
  });
  signal.addEventListener('abort', () => map.remove());
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // Offline, tiles fail one by one. The app says so once, and the overlays still draw.
  map.on('error', ({ error }) => 'status' in error || console.error(error));
  await map.once('style.load');
  for (const { tone, image } of pinImages) {
    map.addImage(tone, image, { pixelRatio: PIN_PIXEL_RATIO });
  }

  function markerAt({ x, y }: Point) {
    const within = (reach: number) =>
      map.queryRenderedFeatures(
        [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ],
        { layers: PRESSABLE_LAYERS },
      )[0];
    return within(1) ?? within(FINGER_REACH);
  }

  map.on('mousemove', ({ point }) => {
    map.getCanvas().style.cursor = markerAt(point) ? 'pointer' : '';
  });
  map.on('click', async ({ point, lngLat }) => {
    const { cluster_id: clusterId, id } = markerAt(point)?.properties ?? {};
    if (clusterId === undefined) return onPress(id);
    const zoom = await map.getSource<GeoJSONSource>('pins')?.getClusterExpansionZoom(clusterId);
    map.easeTo({ center: lngLat, zoom: Math.max(zoom ?? 0, map.getZoom() + 1.5) });
  });

  return {
    describe: (label: string) => map.getCanvas().setAttribute('aria-label', label),
    show(name: OverlayName, data: FeatureCollection) {
      void map.getSource<GeoJSONSource>(name)?.setData(data);
    },
    async reveal(place: Position, covered: number) {
      // A move that began now would cut short the one that is under way.
      while (map.isMoving()) await map.once('moveend');
      const hiddenBy = map.project(place).y + PIN_CLEARANCE - (container.clientHeight - covered);
      if (hiddenBy > 0) map.panBy([0, hiddenBy]);
    },
    focus(box: Box, insets: MapInsets | undefined, animated: boolean) {
      map.resize().fitBounds(box, {
        padding: focusPadding(container.clientHeight, insets),
        duration: animated ? CAMERA_MS : 0,
      });
    },
  };
}

function styleWithOverlays(origin: string) {
  const style = baseMapStyle(origin);
  for (const name of Object.keys(overlayData)) {
    style.sources[name] = {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      cluster: name === 'pins',
      clusterRadius: CLUSTERING.radius,
      clusterMaxZoom: CLUSTERING.maxZoom,
    };
  }
  const placeOf = (layerId: string) => style.layers.findIndex(({ id }) => id === layerId);
  style.layers.splice(placeOf(FIRST_DETAIL_LAYER), 0, AREA_LAYER);
  style.layers.splice(placeOf(FIRST_LABEL_LAYER), 0, ...GROUND_LAYERS);
  style.layers.push(...MARKER_LAYERS);
  return style;
}

async function loadPinImage(tone: (typeof MAP_TONES)[number]) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(pinSvg(tone, PIN_PIXEL_RATIO))}`;
  await image.decode();
  return { tone, image };
}
