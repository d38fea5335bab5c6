import {PaintStyle, Skia, StrokeCap, StrokeJoin} from '@shopify/react-native-skia';

import {
  buildSignaturePath,
  getSignatureBounds,
  type Stroke,
  STROKE_WIDTH,
} from '../../domain/signature';
import {baseColors} from '../../theme/tokens';

const PIXELS_PER_UNIT = 1.5;

/** Returns a PNG file in base64: dark ink on a transparent background, cropped to the strokes. */
export function encodeSignaturePng(strokes: readonly Stroke[]): string {
  const bounds = getSignatureBounds(strokes);
  const width = Math.ceil(bounds.width * PIXELS_PER_UNIT);
  const height = Math.ceil(bounds.height * PIXELS_PER_UNIT);
  const surface = Skia.Surface.Make(width, height);
  const path = Skia.Path.MakeFromSVGString(buildSignaturePath(strokes));
  if (surface === null || path === null) {
    throw new Error(`Skia could not draw a signature with width=${width} and height=${height}`);
  }

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(baseColors.light.text));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const canvas = surface.getCanvas();
  canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  canvas.translate(-bounds.x, -bounds.y);
  canvas.drawPath(path, paint);
  return surface.makeImageSnapshot().encodeToBase64();
}
