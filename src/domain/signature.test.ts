import {
  buildSignaturePath,
  getSignatureBounds,
  isSignatureDrawn,
  toSignaturePoint,
} from './signature';

const stroke = [
  {x: 10, y: 10},
  {x: 30, y: 50},
  {x: 50, y: 10},
];

test('maps the same relative position to the same point at any pad width', () => {
  expect(toSignaturePoint({x: 150, y: 50}, 300)).toEqual(toSignaturePoint({x: 450, y: 150}, 900));
});

test('clamps a touch that has left the pad', () => {
  expect(toSignaturePoint({x: -20, y: 900}, 300)).toEqual({x: 0, y: 400});
});

test('curves around each point, from midpoint to midpoint', () => {
  expect(buildSignaturePath([stroke])).toBe(
    'M10.0 10.0L20.0 30.0Q30.0 50.0 40.0 30.0Q50.0 10.0 50.0 10.0',
  );
});

test('does not count taps as a signature', () => {
  expect(isSignatureDrawn([[{x: 0, y: 0}], [{x: 300, y: 300}]])).toBe(false);
});

test('bounds include the width of the stroke', () => {
  expect(getSignatureBounds([stroke])).toEqual({x: 6, y: 6, width: 48, height: 48});
});
