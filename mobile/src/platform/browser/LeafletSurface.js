import { divIcon, layerGroup, map as leafletMap, marker, polyline } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useWording } from '../../i18n/wording';
import { CLOSEST_ZOOM } from '../../maps/layout';
import { MARK_SIZE, MarkArt } from '../../maps/MarkArt';
import { colour } from '../../theme';
import { createLandLayer } from './landLayer';

const WORLD_COPIES = [-360, 0, 360];

function MarkLayer({ map, mark, onPress }) {
  const [element] = useState(() => document.createElement('div'));
  const isPressable = Boolean(onPress && mark.name);
  const [layer] = useState(() =>
    marker([mark.lat, mark.lon], {
      icon: divIcon({ html: element, className: '', iconSize: [MARK_SIZE, MARK_SIZE] }),
      title: mark.name,
      interactive: isPressable,
      keyboard: isPressable,
      zIndexOffset: mark.kind === 'port' ? 0 : 1000,
    }),
  );
  const press = useEffectEvent(() => onPress(mark));

  useEffect(() => {
    layer
      .addTo(map)
      .on(
        'click keypress',
        ({ originalEvent: { key = 'Enter' } }) => ['Enter', ' '].includes(key) && press(),
      );
    return () => void layer.off('click keypress').remove();
  }, [layer, map]);
  useEffect(() => void layer.setLatLng([mark.lat, mark.lon]), [layer, mark.lat, mark.lon]);

  return createPortal(<MarkArt {...mark.art} />, element);
}

function LineLayer({ map, lines }) {
  useEffect(() => {
    const drawn = lines.flatMap(({ points, colour: color, width: weight, dashes }) =>
      WORLD_COPIES.map((shift) =>
        polyline(
          points.map(([lat, lon]) => [lat, lon + shift]),
          { color, weight, dashArray: dashes, interactive: false },
        ),
      ),
    );
    const group = layerGroup(drawn).addTo(map);
    return () => void group.remove();
  }, [map, lines]);
  return null;
}

/** The browser's map surface: see `maps/Chart`. */
export default function LeafletSurface({
  ref,
  marks,
  lines,
  frame,
  padding,
  isStill,
  onView,
  onPressMark,
  onPressSea,
}) {
  const { locale } = useWording();
  const container = useRef(null);
  const [map, setMap] = useState(null);
  useImperativeHandle(ref, () => ({ zoomBy: (steps) => map.setZoom(map.getZoom() + steps) }), [map]);

  const reportView = useEffectEvent((leaflet) => {
    const bounds = leaflet.getBounds();
    onView({
      west: bounds.getWest(),
      east: bounds.getEast(),
      south: bounds.getSouth(),
      north: bounds.getNorth(),
      width: leaflet.getSize().x,
    });
  });
  const pressSea = useEffectEvent(({ lat, lng }) => onPressSea?.([lat, lng]));
  const applyFrame = useEffectEvent(() =>
    map.fitBounds(
      [
        [frame.south, frame.west],
        [frame.north, frame.east],
      ],
      {
        paddingTopLeft: [padding.left, padding.top],
        paddingBottomRight: [padding.right, padding.bottom],
        animate: false,
      },
    ),
  );

  useEffect(() => {
    const gestures = Object.fromEntries(
      ['dragging', 'touchZoom', 'scrollWheelZoom', 'doubleClickZoom', 'boxZoom', 'keyboard'].map(
        (gesture) => [gesture, !isStill],
      ),
    );
    const leaflet = leafletMap(container.current, {
      ...gestures,
      zoomControl: false,
      attributionControl: false,
      // A zoom animation's timer outlives a map that is removed, and then throws.
      zoomAnimation: false,
      zoomSnap: 0.25,
      maxZoom: CLOSEST_ZOOM,
      maxBounds: [
        [-89, -540],
        [89, 540],
      ],
    });
    leaflet.on('moveend', () => reportView(leaflet)).on('click', ({ latlng }) => pressSea(latlng.wrap()));
    const resizing = new ResizeObserver(() => leaflet.invalidateSize());
    resizing.observe(container.current);
    setMap(leaflet);
    return () => {
      resizing.disconnect();
      leaflet.remove();
    };
  }, [isStill]);

  useEffect(() => void (map && applyFrame()), [map, frame]);
  useEffect(() => {
    const land = map && createLandLayer(locale).addTo(map);
    return () => void land?.remove();
  }, [map, locale]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0, background: colour.sea }}>
      {map && <LineLayer map={map} lines={lines} />}
      {map && marks.map((mark) => <MarkLayer key={mark.key} map={map} mark={mark} onPress={onPressMark} />)}
    </div>
  );
}
