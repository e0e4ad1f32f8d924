import { createPoint } from '../../test/builders';
import { fitViewport, fromScreenPoint, toScreenPoint } from './viewport';

const RECT = { x: 10, y: 20, width: 200, height: 100 };

function expectScreenPoint(actual, x, y) {
  expect(actual).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
}

describe('fitViewport', () => {
  it('returns null for no points', () => {
    expect(fitViewport([], RECT, 1)).toBeNull();
  });

  it.each([{ width: 0 }, { height: -80 }])('returns null for a rect with %j', size => {
    expect(fitViewport([createPoint(0)], { ...RECT, ...size }, 1)).toBeNull();
  });

  it('centres one point at maxScale', () => {
    const viewport = fitViewport([createPoint(50)], RECT, 2);

    expect(viewport.scale).toBe(2);
    expectScreenPoint(toScreenPoint(viewport, createPoint(50)), 110, 70);
  });

  it('fills the width with a wide path', () => {
    const viewport = fitViewport([createPoint(0), createPoint(1000)], RECT, 1);

    expectScreenPoint(toScreenPoint(viewport, createPoint(0)), 10, 70);
    expectScreenPoint(toScreenPoint(viewport, createPoint(1000)), 210, 70);
  });

  it('fills the height with a tall path, north at the top', () => {
    const viewport = fitViewport([createPoint(0), createPoint(0, 1000)], RECT, 1);

    expectScreenPoint(toScreenPoint(viewport, createPoint(0)), 110, 120);
    expectScreenPoint(toScreenPoint(viewport, createPoint(0, 1000)), 110, 20);
  });

  it('keeps points on both sides of the date line together', () => {
    const points = [
      { lat: 0, lng: 179.999 },
      { lat: 0, lng: -179.999 },
    ];

    const viewport = fitViewport(points, RECT, 1);

    expectScreenPoint(toScreenPoint(viewport, points[0]), 10, 70);
    expectScreenPoint(toScreenPoint(viewport, points[1]), 210, 70);
  });
});

describe('fromScreenPoint', () => {
  it('is the inverse of toScreenPoint', () => {
    const viewport = fitViewport([createPoint(0), createPoint(400, 300)], RECT, 1);

    expectScreenPoint(toScreenPoint(viewport, fromScreenPoint(viewport, { x: 33, y: 91 })), 33, 91);
  });
});
