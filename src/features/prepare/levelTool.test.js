import fc from 'fast-check';
import { createUniformArbitrary } from '../../../test/support/arbitraries';
import { toRadians } from '../measure/matrix';
import { createLevelTool } from './levelTool';

function drawLine({ rotationDeg, angleDeg, lengthPx }) {
  const onLevel = jest.fn();
  const position = {
    cx: lengthPx * Math.cos(toRadians(angleDeg)),
    cy: lengthPx * Math.sin(toRadians(angleDeg)),
  };
  createLevelTool({ rotationDeg, onLevel }).commit({
    start: { cx: 0, cy: 0 },
    position,
    pixelsPerDp: 1,
  });
  return onLevel;
}

test('a line along either axis, in either direction, cancels the tilt', () => {
  const angleArbitrary = createUniformArbitrary(-44, 44);
  fc.assert(
    fc.property(
      angleArbitrary,
      angleArbitrary,
      fc.constantFrom(0, 90, 180, 270),
      (tiltDeg, rotationDeg, directionDeg) => {
        const onLevel = drawLine({
          rotationDeg,
          angleDeg: tiltDeg + rotationDeg + directionDeg,
          lengthPx: 200,
        });
        expect(onLevel).toHaveBeenCalledWith(expect.closeTo(-tiltDeg, 6));
      },
    ),
  );
});

test('a very short line is ignored', () => {
  expect(drawLine({ rotationDeg: 0, angleDeg: 10, lengthPx: 5 })).not.toHaveBeenCalled();
});
