import { lengthNm, longitudeNear } from '@outturn/domain/geo/routes';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { cameraFor, CLOSEST_ZOOM, LABEL_HEIGHT, labelWidth } from '../../maps/layout';
import { MARK_SIZE, MarkArt } from '../../maps/MarkArt';
import { colour } from '../../theme';

const SETTLE_MS = 400;
const METRES_PER_DEGREE = 111_000;
const METRES_PER_NM = 1852;
const MOST_DASH_UNITS = 3000;

const STYLE = [
  { elementType: 'geometry', stylers: [{ color: colour.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colour.muted }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colour.sea }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colour.coast }] },
  ...['road', 'poi', 'transit', 'administrative.province'].map((featureType) => ({
    featureType,
    stylers: [{ visibility: 'off' }],
  })),
];

const toCoordinate = ([latitude, lon]) => ({ latitude, longitude: longitudeNear(lon, 0) });

/** On iOS, Google measures dashes in metres on the ground and makes every one, also those out of view. */
function dashPattern(dashes, points, { east, west, width }) {
  const metres = Math.max(
    (METRES_PER_DEGREE * (east - west)) / width,
    (METRES_PER_NM * lengthNm(points)) / MOST_DASH_UNITS,
  );
  return dashes.map((length) => length * (Platform.OS === 'ios' ? metres : PixelRatio.get()));
}

/** Google draws a marker from a picture of its view. Taking it anew each frame is slow, so that stops once it is drawn. */
function MarkLayer({ mark, onPress }) {
  const look = JSON.stringify(mark.art);
  const [drawn, setDrawn] = useState(null);
  const marker = useRef(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android takes no new picture of a view that has kept its size.
      marker.current?.redraw();
      setDrawn(look);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const { label } = mark.art;
  return (
    <Marker
      ref={marker}
      accessibilityLabel={mark.name}
      coordinate={toCoordinate([mark.lat, mark.lon])}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={mark.kind === 'port' ? 1 : 2}
      tracksViewChanges={drawn !== look}
      stopPropagation
      onPress={() => onPress?.(mark)}
    >
      <View
        collapsable={false}
        style={
          label && {
            width: Math.max(labelWidth(label), MARK_SIZE),
            paddingVertical: LABEL_HEIGHT,
            alignItems: 'center',
          }
        }
      >
        <MarkArt {...mark.art} />
      </View>
    </Marker>
  );
}

/** The phones' map surface: see `maps/Chart`. */
export function GoogleSurface({
  ref,
  marks,
  lines,
  frame,
  padding,
  view,
  isStill,
  onView,
  onPressMark,
  onPressSea,
}) {
  const map = useRef(null);
  const [size, setSize] = useState(null);
  const [isReady, setReady] = useState(false);
  const canFrame = isReady && Boolean(size);

  useImperativeHandle(
    ref,
    () => ({
      zoomBy: async (steps) =>
        map.current.animateCamera({ zoom: (await map.current.getCamera()).zoom + steps }),
    }),
    [],
  );

  const applyFrame = useEffectEvent(() => {
    const { centre, zoom } = cameraFor(frame, size, padding);
    map.current.setCamera({ center: toCoordinate(centre), zoom });
  });
  useEffect(() => void (canFrame && applyFrame()), [canFrame, frame]);

  function reportView({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    // Across the 180th meridian the span comes out negative.
    const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
    onView({
      west: longitude - span / 2,
      east: longitude + span / 2,
      south: latitude - latitudeDelta,
      north: latitude + latitudeDelta,
      width: size?.width,
    });
  }

  return (
    <View style={[StyleSheet.absoluteFill, isStill && { pointerEvents: 'none' }]}>
      <MapView
        ref={map}
        provider="google"
        style={StyleSheet.absoluteFill}
        customMapStyle={STYLE}
        userInterfaceStyle="light"
        maxZoomLevel={CLOSEST_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={reportView}
        onPress={({ nativeEvent: { action, coordinate } }) =>
          action !== 'marker-press' && onPressSea?.([coordinate.latitude, coordinate.longitude])
        }
      >
        {lines.map(({ key, points, colour: strokeColor, width, dashes }) => (
          <Polyline
            key={key}
            coordinates={points.map(toCoordinate)}
            strokeColor={strokeColor}
            strokeWidth={width}
            lineCap="butt"
            lineDashPattern={dashes && view?.width ? dashPattern(dashes, points, view) : undefined}
          />
        ))}
        {marks.map((mark) => (
          <MarkLayer key={mark.key} mark={mark} onPress={onPressMark} />
        ))}
      </MapView>
    </View>
  );
}
