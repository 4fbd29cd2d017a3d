import fc from 'fast-check';
import { createUniformArbitrary } from '../../../test/support/arbitraries';
import { createCropTool } from './cropTool';

const RECT = { x: 100, y: 100, w: 400, h: 300 };
const tool = createCropTool({ rect: RECT, imageSize: { width: 800, height: 600 } });

function dragCrop([startX, startY], [endX, endY]) {
  const start = { cx: startX, cy: startY };
  const gesture = {
    target: tool.hitTest(start, 20),
    start,
    position: { cx: endX, cy: endY },
    isTap: false,
  };
  return tool.preview(gesture)?.rect ?? RECT;
}

test.each([
  ['a corner resizes two sides', [105, 95], [55, 135], { x: 50, y: 140, w: 450, h: 260 }],
  ['an edge resizes one side', [500, 250], [560, 300], { ...RECT, w: 460 }],
  ['the inside moves the rectangle', [300, 250], [330, 240], { ...RECT, x: 130, y: 90 }],
  ['the outside does nothing', [700, 100], [600, 200], RECT],
])('dragging %s', (_description, from, to, expected) => {
  expect(dragCrop(from, to)).toEqual(expected);
});

test('any drag leaves at least 50 × 50 px inside the image', () => {
  const fromArbitrary = fc.tuple(fc.constantFrom(100, 300, 500), fc.constantFrom(100, 250, 400));
  const coordinate = createUniformArbitrary(-1000, 2000);
  fc.assert(
    fc.property(fromArbitrary, fc.tuple(coordinate, coordinate), (from, to) => {
      const { x, y, w, h } = dragCrop(from, to);
      expect(Math.min(x, y, w - 50, h - 50, 800 - x - w, 600 - y - h)).toBeGreaterThanOrEqual(0);
    }),
  );
});
