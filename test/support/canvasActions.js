// Touches on the rendered canvas, for screen tests. Positions are [x, y] pixels of the shown image.
import { act, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { layOutView, pressButton, renderProject, typeText } from './screenActions';

export async function waitForCanvas() {
  await layOutView(await screen.findByTestId('canvas'), 390, 500);
}

/** Opens `project` at a step with a canvas. Resolves to the test device. */
export async function renderCanvasStep(project, deviceOptions) {
  const device = await renderProject(project, deviceOptions);
  await waitForCanvas();
  return device;
}

export function readReadout() {
  return ['x', 'y'].map(kind => screen.getByTestId(`readout-${kind}`).children.join(''));
}

function toTouch([pixelX, pixelY], id) {
  const { transform } = StyleSheet.flatten(screen.getByTestId('plot-image').props.style);
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  const dpPerPixel = scale / PixelRatio.get();
  return { id, x: translateX + pixelX * dpPerPixel, y: translateY + pixelY * dpPerPixel };
}

/** `phase` is 'Down', 'Move', 'Up' or 'Cancel'. */
export function sendTouch(phase, position, { id = 0, pointerType = PointerType.TOUCH } = {}) {
  const event = { changedTouches: [toTouch(position, id)], pointerType };
  return act(async () => getByGestureTestId('canvas-gesture').config[`onTouches${phase}`](event));
}

export async function tapImage(...positions) {
  for (const position of positions) {
    await sendTouch('Down', position);
    await sendTouch('Up', position);
  }
}

export async function dragOnImage(from, to) {
  await sendTouch('Down', from);
  await sendTouch('Move', to);
  await sendTouch('Up', to);
}

export async function setAnchor(name, position, text) {
  await tapImage(position);
  await typeText(`Value at ${name}`, text);
  await pressButton(`Set ${name}`);
}
