// Redraws the pictures in this folder: npx tsx assets/draw-icons.mts
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

type Point = [x: number, y: number];
type Colour = [red: number, green: number, blue: number];

const PANEL: Colour = [0x31, 0x2a, 0x9e];
const LINE: Colour = [0xd3, 0xd1, 0xfa];
const FLOOR: Colour = [0xff, 0xff, 0xff];

// The mark lies in a square from -1 to 1: a price falls, and comes to rest on a solid floor.
const FALLING_LINE: Point[] = [
  [-0.52, -0.5],
  [-0.2, -0.04],
  [0.0, -0.24],
  [0.28, 0.2],
  [0.52, 0.2],
];

function distanceToSegment([x, y]: Point, [x1, y1]: Point, [x2, y2]: Point): number {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const along = Math.min(1, Math.max(0, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy)));
  return Math.hypot(x - x1 - along * dx, y - y1 - along * dy);
}

/** Negative inside a rounded box that is centred on the origin. */
const distanceToBox = ([x, y]: Point, [width, height]: Point, radius: number): number =>
  Math.hypot(
    Math.max(Math.abs(x) - width / 2 + radius, 0),
    Math.max(Math.abs(y) - height / 2 + radius, 0),
  ) - radius;

const toLine = (point: Point): number =>
  Math.min(
    ...FALLING_LINE.slice(1).map((to, index) => distanceToSegment(point, FALLING_LINE[index]!, to)),
  ) - 0.062;

const toFloor = ([x, y]: Point): number => distanceToBox([x, y - 0.45], [1.164, 0.22], 0.062);

interface Layer {
  colour: Colour;
  distance: (point: Point) => number;
}

const MARK: Layer[] = [
  { colour: LINE, distance: toLine },
  { colour: FLOOR, distance: toFloor },
];
const SQUARE: Layer = { colour: PANEL, distance: () => -1 };
const TILE: Layer = { colour: PANEL, distance: (point) => distanceToBox(point, [2, 2], 0.45) };

function draw(name: string, size: number, layers: Layer[], scale = 1): void {
  const png = new PNG({ width: size, height: size });
  const pixelsPerUnit = (size / 2) * scale;
  const place = (pixel: number): number => (pixel + 0.5 - size / 2) / pixelsPerUnit;
  for (let pixel = 0; pixel < size * size; pixel++) {
    const point: Point = [place(pixel % size), place(Math.floor(pixel / size))];
    let rgba = [0, 0, 0, 0];
    for (const { colour, distance } of layers) {
      const cover = Math.min(1, Math.max(0, 0.5 - distance(point) * pixelsPerUnit));
      const below = rgba[3] === 0 ? [...colour, 0] : rgba;
      rgba = [...colour, 255].map((value, index) => value * cover + below[index]! * (1 - cover));
    }
    png.data.set(rgba.map(Math.round), pixel * 4);
  }
  // The App Store refuses an icon with an alpha channel.
  const colorType = layers.includes(SQUARE) ? 2 : 6;
  writeFileSync(new URL(name, import.meta.url), PNG.sync.write(png, { colorType }));
}

draw('icon.png', 1024, [SQUARE, ...MARK]);
// Android may crop everything outside the central circle.
draw('adaptive-icon.png', 1024, MARK, 0.66);
draw('splash.png', 512, [TILE, ...MARK]);
draw('favicon.png', 192, [TILE, ...MARK]);
