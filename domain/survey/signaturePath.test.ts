import { buildSignaturePath, isSignatureDrawn, toCanvasPoint } from './signaturePath';

test('scales a touch from the pad to the canvas', () => {
  expect(toCanvasPoint({ x: 150.2, y: 40 }, 300)).toEqual({ x: 300, y: 80 });
});

test('clamps a touch that leaves the pad', () => {
  expect(toCanvasPoint({ x: -12, y: 900 }, 300)).toEqual({ x: 0, y: 360 });
});

test('smooths a stroke through its midpoints', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 10, y: 5 },
    { x: 20, y: 0 },
  ];

  expect(buildSignaturePath([stroke])).toBe('M0 0Q0 0 5 2.5Q10 5 15 2.5L20 0');
});

test('keeps a tap as a dot', () => {
  expect(buildSignaturePath([[{ x: 7, y: 9 }]])).toBe('M7 9L7 9');
});

test('does not take an accidental touch for a signature', () => {
  expect(isSignatureDrawn([[{ x: 7, y: 9 }], [{ x: 12, y: 9 }]])).toBe(false);
});

test('takes a 30 unit line for a signature', () => {
  expect(
    isSignatureDrawn([
      [
        { x: 0, y: 9 },
        { x: 30, y: 9 },
      ],
    ]),
  ).toBe(true);
});
