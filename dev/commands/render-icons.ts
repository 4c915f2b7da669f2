import { writeFileSync } from 'node:fs';
import CanvasKitInit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';
import { PALETTES, type Palette } from '../../src/theme/palette';

const IMAGE_SIZE = 1024;
/** Android shows only the middle 61 % of an adaptive icon for certain. */
const ADAPTIVE_SCALE = 0.72;

/** The mark, centred on the origin: a gauge's arc around a boost curve. */
const STROKES = [
  {
    svgPath: 'M -240 270 A 340 340 0 1 1 294 -140',
    width: 84,
    colorName: 'accentText'
  },
  {
    svgPath: 'M 339 0 A 340 340 0 0 1 240 270',
    width: 84,
    colorName: 'danger'
  },
  {
    svgPath:
      'M -170 120 H -120 C -30 120 -50 -90 40 -90 C 80 -90 110 -66 165 -60',
    width: 64,
    colorName: 'foreground'
  }
] as const;

interface IconVariant {
  name: string;
  colors: Pick<Palette, (typeof STROKES)[number]['colorName']>;
  scale: number;
  background?: string;
}

const VARIANTS: IconVariant[] = [
  {
    name: 'icon',
    colors: PALETTES.dark,
    scale: 0.95,
    background: PALETTES.dark.background
  },
  { name: 'adaptive-foreground', colors: PALETTES.dark, scale: ADAPTIVE_SCALE },
  {
    name: 'adaptive-monochrome',
    colors: { accentText: '#FFF', danger: '#FFF', foreground: '#FFF' },
    scale: ADAPTIVE_SCALE
  },
  { name: 'splash-light', colors: PALETTES.light, scale: ADAPTIVE_SCALE }
];

function drawIcon(
  kit: CanvasKit,
  canvas: Canvas,
  { colors, scale, background }: IconVariant
): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeCap(kit.StrokeCap.Round);

  canvas.clear(background ? kit.parseColorString(background) : kit.TRANSPARENT);
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.scale(scale, scale);

  for (const { svgPath, width, colorName } of STROKES) {
    paint.setColor(kit.parseColorString(colors[colorName]));
    paint.setStrokeWidth(width);
    canvas.drawPath(kit.Path.MakeFromSVGString(svgPath)!, paint);
  }
}

void CanvasKitInit().then(kit => {
  for (const variant of VARIANTS) {
    const surface = kit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE)!;
    drawIcon(kit, surface.getCanvas(), variant);
    writeFileSync(
      `assets/icons/${variant.name}.png`,
      surface.makeImageSnapshot().encodeToBytes()!
    );
  }
});
