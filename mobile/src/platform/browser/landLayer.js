import { GridLayer } from 'leaflet';
import { overlaps } from '../../maps/layout';
import { colour, lettering } from '../../theme';
import { countryLabels, SHAPES, WORLD } from './countryShapes';

const LETTER_WIDTH = 8;
const NAME_COLOUR = '#6B7280';

/** The names that fit their countries at a scale without touching each other. */
function namesAt(labels, scale) {
  const placed = [];
  for (const { text, x, y, area } of labels) {
    const box = { text, x: x * scale, y: y * scale, width: text.length * LETTER_WIDTH + 24, height: 36 };
    if (Math.sqrt(area) * scale > box.width * 0.62 && !placed.some((other) => overlaps(box, other)))
      placed.push(box);
  }
  return placed;
}

/** Natural Earth's land, borders and country names, drawn into tiles here so that no tile server is needed. */
export function createLandLayer(locale) {
  const labels = countryLabels(locale);
  const namesByZoom = [];

  function draw(pen, { x, y, z }) {
    const scale = 2 ** z;
    Object.assign(pen, {
      strokeStyle: colour.coast,
      lineJoin: 'round',
      lineWidth: 0.7 / scale,
      font: `11px ${lettering.body.fontFamily}`,
      letterSpacing: '0.6px',
      textAlign: 'center',
    });

    // Shapes that run past 180° reach into the neighbouring copy of the world.
    const origins = [-1, 0, 1].map((copy) => [(x + copy * scale) * WORLD, y * WORLD]);
    pen.fillStyle = colour.land;
    for (const [left, top] of origins) {
      pen.save();
      pen.transform(scale, 0, 0, scale, -left, -top);
      for (const shape of SHAPES) {
        if (
          shape.right * scale < left ||
          shape.left * scale > left + WORLD ||
          shape.bottom * scale < top ||
          shape.top * scale > top + WORLD
        )
          continue;
        pen.fill(shape.path, 'evenodd');
        pen.stroke(shape.path);
      }
      pen.restore();
    }

    pen.fillStyle = NAME_COLOUR;
    for (const name of (namesByZoom[z] ??= namesAt(labels, scale))) {
      for (const [left, top] of origins)
        if (Math.abs(name.x - left) < 2 * WORLD) pen.fillText(name.text, name.x - left, name.y - top);
    }
  }

  const LandLayer = GridLayer.extend({
    createTile(coordinates) {
      const size = Math.round(WORLD * window.devicePixelRatio);
      const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
      const pen = canvas.getContext('2d');
      pen.scale(size / WORLD, size / WORLD);
      draw(pen, coordinates);
      return canvas;
    },
  });
  return new LandLayer({ updateWhenZooming: false, updateWhenIdle: false });
}
