import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type MapPressEvent } from 'react-native-maps';

import { indexPins } from '@/components/map/clusters';
import { MapFrame } from '@/components/map/MapFrame';
import { focusPadding, PIN_CLEARANCE } from '@/components/map/mapLook';
import type { MapCanvasProps, MapPin } from '@/components/map/mapTypes';
import { fromViewport, toLatLng, toViewport } from '@/components/map/native/coordinates';
import { DiscMarker } from '@/components/map/native/DiscMarker';
import { Areas, CircleShape, RouteShape } from '@/components/map/native/Shapes';
import { pinImage } from '@/components/map/pinImages';
import { useMapFocus } from '@/components/map/useMapFocus';
import { useSplitPins } from '@/components/map/useSplitPins';
import { atLeast, centreOf, type Box } from '@/core/maps/box';
import { PIN_SIZE, SELECTED_PIN_SCALE } from '@/core/maps/pinShape';
import { mapColors } from '@/core/maps/style';

const GOOGLE_STYLE = [
  { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', stylers: [{ visibility: 'on' }, { saturation: -50 }] },
];

export function PlatformMap(props: MapCanvasProps & { provider: 'google' | undefined }) {
  const { label, provider, interactive = true, selectedPinId, traveller } = props;
  const map = useRef<MapView>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  // Google's logo must stay in sight. Only padding lifts it, and the map then ends above the padding.
  const padded = provider === 'google' ? (props.insets?.bottom ?? 0) : 0;
  const insets = { top: props.insets?.top, bottom: (props.insets?.bottom ?? 0) - padded };
  const [width, height] = [frame.width, frame.height - padded];
  const [firstView] = useState(() => atLeast(props.focus));
  const [view, setView] = useState(firstView);
  const isMoving = useRef(false);
  const [isReady, setIsReady] = useState(false);

  function moveTo([west, south, east, north]: Box, animated = true) {
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    isMoving.current = animated;
    map.current?.fitToCoordinates(corners, {
      edgePadding: focusPadding(height, insets),
      animated,
    });
  }
  // Android throws if a map with no size is asked to fit anything.
  useMapFocus(
    isReady && height > 0 ? (box, _, animated) => moveTo(box, animated) : undefined,
    props,
  );

  const { loose, stops, selected } = useSplitPins(props.pins, selectedPinId);
  const markersIn = useMemo(() => indexPins(loose), [loose]);
  const { pins, clusters } = useMemo(() => markersIn(view, width), [markersIn, view, width]);

  const reveal = useEffectEvent((pinId: string | undefined, covered: number) => {
    const pin = props.pins?.find(({ id }) => id === pinId);
    if (!pin || !interactive || height <= 0 || isMoving.current) return;
    const [, south, , north] = view;
    const hiddenBy = south + ((north - south) * (covered + PIN_CLEARANCE)) / height - pin.lat;
    const { lat, lng } = centreOf(view);
    if (hiddenBy > 0)
      map.current?.animateCamera({ center: toLatLng({ lat: lat - hiddenBy, lng }) });
  });
  useEffect(() => reveal(selectedPinId, insets.bottom), [selectedPinId, insets.bottom, padded]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') props.onPress?.();
  }

  function pinMarker(pin: MapPin) {
    const isSelected = pin.id === selectedPinId;
    const pinHeight = PIN_SIZE.height * (isSelected ? SELECTED_PIN_SCALE : 1);
    return (
      <Marker
        key={`${pin.id} ${pin.tone} ${isSelected}`}
        accessibilityLabel={pin.name}
        coordinate={toLatLng(pin)}
        image={pinImage(pin.tone, isSelected)}
        centerOffset={{ x: 0, y: -pinHeight / 2 }}
        zIndex={isSelected ? 2 : 0}
        tracksViewChanges={false}
        stopPropagation
        onPress={() => props.onPinPress?.(pin.id)}
      />
    );
  }

  return (
    <MapFrame style={props.style} pointerEvents={interactive ? 'auto' : 'none'}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        provider={provider}
        customMapStyle={GOOGLE_STYLE}
        userInterfaceStyle="light"
        initialRegion={toViewport(firstView)}
        legalLabelInsets={{ top: 0, right: 0, left: 0, bottom: insets.bottom }}
        mapPadding={{ top: 0, right: 0, left: 0, bottom: padded }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(viewport) => {
          isMoving.current = false;
          setView(fromViewport(viewport));
        }}
        onPress={handlePress}
      >
        {props.areas && <Areas areas={props.areas} view={view} />}
        {props.circles?.map((circle) => (
          <CircleShape key={circle.id} {...circle} />
        ))}
        {props.routes?.map((route) => (
          <RouteShape key={route.id} {...route} />
        ))}
        {[...pins.filter(({ id }) => id !== selectedPinId), ...selected].map(pinMarker)}
        {clusters.map((cluster) => (
          <DiscMarker
            key={cluster.key}
            at={cluster}
            figure={cluster.count}
            isCluster
            onPress={() => moveTo(atLeast(cluster.box()))}
          />
        ))}
        {stops.map((stop) => (
          <DiscMarker
            key={`${stop.id} ${stop.number} ${stop.tone}`}
            at={stop}
            figure={stop.number}
            tone={stop.tone}
            onPress={() => props.onPinPress?.(stop.id)}
          />
        ))}
        {traveller && <DiscMarker at={traveller} tone="brand" />}
      </MapView>
    </MapFrame>
  );
}
