/** The coordinate space of strokes. It is independent of the screen, so rotation keeps a drawing. */
export const SIGNATURE_SIZE = {width: 600, height: 400};

export const STROKE_WIDTH = 4;

/** A shorter drawing is an accidental touch. */
const MIN_INK_LENGTH = 40;

export type Point = {x: number; y: number};
export type Stroke = readonly Point[];
type Bounds = Point & {width: number; height: number};

function clampCoordinate(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

/** Converts a touch on a pad that is padWidth points wide to a point inside SIGNATURE_SIZE. */
export function toSignaturePoint(touch: Point, padWidth: number): Point {
  const scale = SIGNATURE_SIZE.width / padWidth;
  return {
    x: clampCoordinate(touch.x * scale, SIGNATURE_SIZE.width),
    y: clampCoordinate(touch.y * scale, SIGNATURE_SIZE.height),
  };
}

function formatPoint({x, y}: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Each point is the control point of a curve between two midpoints, so the curves join smoothly. */
function buildStrokePath(stroke: Stroke): string {
  const segments = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = formatPoint({x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2});
    return index === 0
      ? `M${formatPoint(point)}L${midpoint}`
      : `Q${formatPoint(point)} ${midpoint}`;
  });
  return segments.join('');
}

/** Returns SVG path data. */
export function buildSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(buildStrokePath).join('');
}

function measureStrokeLength(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previousPoint = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}

export function isSignatureDrawn(strokes: readonly Stroke[]): boolean {
  const inkLength = strokes.reduce((length, stroke) => length + measureStrokeLength(stroke), 0);
  return inkLength >= MIN_INK_LENGTH;
}

/** Returns the box around at least one stroke, with a margin for the stroke's width. */
export function getSignatureBounds(strokes: readonly Stroke[]): Bounds {
  const xValues = strokes.flat().map(point => point.x);
  const yValues = strokes.flat().map(point => point.y);
  const x = Math.min(...xValues) - STROKE_WIDTH;
  const y = Math.min(...yValues) - STROKE_WIDTH;
  return {
    x,
    y,
    width: Math.max(...xValues) + STROKE_WIDTH - x,
    height: Math.max(...yValues) + STROKE_WIDTH - y,
  };
}
