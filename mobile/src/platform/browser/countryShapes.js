import { unwrapped } from '@outturn/domain/geo/routes';
import countries from 'i18n-iso-countries/index';
import { CRS, latLng } from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

export const WORLD = 256;

/** A ring in the pixels of zoom 0. Russia and Fiji run on past 180°. */
const projected = (ring) =>
  unwrapped(ring.map(([lon, lat]) => [lat, lon])).map((point) =>
    CRS.EPSG3857.latLngToPoint(latLng(point), 0),
  );

function toShape(rings) {
  const path = new Path2D();
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const moments = { area: 0, x: 0, y: 0 };

  for (const ring of rings.map(projected)) {
    ring.forEach(({ x, y }, index) => {
      path[index === 0 ? 'moveTo' : 'lineTo'](x, y);
      [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x)];
      [box.top, box.bottom] = [Math.min(box.top, y), Math.max(box.bottom, y)];
      const before = ring.at(index - 1);
      const cross = before.x * y - x * before.y;
      moments.area += cross;
      moments.x += (before.x + x) * cross;
      moments.y += (before.y + y) * cross;
    });
  }
  return {
    path,
    ...box,
    area: Math.abs(moments.area) / 2,
    x: moments.x / (3 * moments.area),
    y: moments.y / (3 * moments.area),
  };
}

// Antarctica has no trade, and Mercator would make it a slab across the foot of the map.
const COUNTRIES = feature(atlas, atlas.objects.countries)
  .features.filter(({ properties }) => properties.name !== 'Antarctica')
  .map(({ id, properties, geometry }) => {
    const shapes = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
      .map(toShape)
      .sort((a, b) => b.area - a.area);
    return { id, name: properties.name, shapes };
  })
  .sort((a, b) => b.shapes[0].area - a.shapes[0].area);

export const SHAPES = COUNTRIES.flatMap(({ shapes }) => shapes);

/** Each country's name and the middle of its mainland, largest first. Natural Earth's own names are the shortest. */
export const countryLabels = (locale) =>
  COUNTRIES.map(({ id, name, shapes: [{ x, y, area }] }) => ({
    text: ((locale !== 'en' && id && countries.getName(id, locale)) || name).toUpperCase(),
    x,
    y,
    area,
  }));
