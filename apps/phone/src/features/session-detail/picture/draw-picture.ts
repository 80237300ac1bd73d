import {
  interpolateColors,
  loadData,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkTypeface,
  StrokeCap,
} from '@shopify/react-native-skia';
import { FONT_FILES } from '../../../ui/fonts';
import type { Colors } from '../../../ui/theme';
import { PICTURE_HEIGHT as HEIGHT, type PictureContent, PICTURE_WIDTH as WIDTH } from './picture-content.ts';

const MARGIN = 72;
const MAP = { top: 200, height: 740 };
const FIGURES = { top: MAP.top + MAP.height + 36, rowHeight: 166 };
const BRAND = 'PUMPFOIL';

interface Look {
  colors: Colors;
  ramp: readonly string[];
}

function paintOf(color: string) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

const widthOf = (font: SkFont, text: string) =>
  font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);

/** Leaves out what the typeface lacks, such as the emoji in a spot's name, which Skia would draw as a box. */
const drawable = (font: SkFont, text: string) =>
  [...text]
    .filter((character) => /\s/.test(character) || !font.getGlyphIDs(character).includes(0))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();

/** Writes a line, smaller if it would not fit, and gives its width. */
function writer(canvas: SkCanvas, typeface: SkTypeface) {
  return (line: string, x: number, baseline: number, size: number, color: string, maxWidth = WIDTH) => {
    const font = Skia.Font(typeface, size);
    const text = drawable(font, line);
    font.setSize(size * Math.min(1, maxWidth / widthOf(font, text)));
    canvas.drawText(text, x, baseline, paintOf(color), font);
    return widthOf(font, text);
  };
}

function drawRuns(
  canvas: SkCanvas,
  { segments, runCount, widthM, heightM }: PictureContent,
  { colors, ramp }: Look,
): void {
  canvas.drawRect(Skia.XYWHRect(0, MAP.top, WIDTH, MAP.height), paintOf(colors.water));
  const scale = Math.min((WIDTH - 2 * MARGIN) / (widthM || 1), (MAP.height - 2 * MARGIN) / (heightM || 1));
  const left = (WIDTH - widthM * scale) / 2;
  const top = MAP.top + (MAP.height - heightM * scale) / 2;
  const stops = ramp.map((_, index) => index / (ramp.length - 1));

  const pen = Skia.Paint();
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeWidth(Math.max(4, 16 / runCount ** 0.3));
  for (const { from, to, pace } of segments) {
    pen.setColor(Float32Array.from(interpolateColors(pace, stops, [...ramp])));
    canvas.drawLine(left + from.x * scale, top + from.y * scale, left + to.x * scale, top + to.y * scale, pen);
  }
}

function drawWords(canvas: SkCanvas, typeface: SkTypeface, content: PictureContent, colors: Colors): void {
  const write = writer(canvas, typeface);
  const brandLeft = WIDTH - MARGIN - widthOf(Skia.Font(typeface, 40), BRAND);
  write(BRAND, brandLeft, 118, 40, colors.accent);
  write(content.title, MARGIN, 118, 72, colors.ink, brandLeft - 2 * MARGIN);
  if (content.subtitle) write(content.subtitle, MARGIN, 168, 38, colors.muted, WIDTH - 2 * MARGIN);

  const columnWidth = WIDTH / 2 - MARGIN;
  content.figures.forEach(({ label, quantity }, index) => {
    const x = MARGIN + (index % 2) * columnWidth;
    const y = FIGURES.top + Math.floor(index / 2) * FIGURES.rowHeight;
    write(label.toUpperCase(), x, y + 40, 32, colors.muted, columnWidth);
    const valueWidth = write(quantity.value, x, y + 134, 104, colors.ink);
    if (quantity.unit) write(quantity.unit, x + valueWidth + 14, y + 134, 48, colors.muted);
  });
}

/** The picture as a PNG. It is drawn without the graphics card, so a browser needs no WebGL for it. */
export async function drawPicture(content: PictureContent, look: Look) {
  const typeface = await loadData(FONT_FILES.BarlowCondensed_600SemiBold, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  if (!typeface || !surface) throw new Error('Skia could not set up the picture.');

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(look.colors.ground));
  drawRuns(canvas, content, look);
  drawWords(canvas, typeface, content, look.colors);

  const image = surface.makeImageSnapshot();
  const picture = {
    bytes: Uint8Array.from(image.encodeToBytes()),
    uri: `data:image/png;base64,${image.encodeToBase64()}`,
  };
  image.dispose();
  surface.dispose();
  return picture;
}
