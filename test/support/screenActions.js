// What a user does on the rendered app, for screen tests.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from './renderApp';

/** Labels are much faster to query than roles with names. */
export const getButton = name =>
  screen.getAllByLabelText(name).find(({ props }) => props.role ?? props.accessibilityRole);

export function pressButton(name) {
  return act(async () => {
    fireEvent.press(getButton(name));
  });
}

export const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const waitForStep = step => screen.findByText(new RegExp(`^Step ${step} of 9`));

export const layOutView = (element, width, height) =>
  act(async () =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } }),
  );

export async function openStoredProject({ name, step }) {
  fireEvent.press(screen.getByText(name));
  await waitForStep(step);
}

/** Starts the app with `project` stored, and opens it. Resolves to the test device. */
export async function renderProject(project, deviceOptions) {
  const device = await renderApp({ projects: [project], ...deviceOptions });
  await openStoredProject(project);
  return device;
}

/** Returns the texts of each rendered table row and series heading, in order. */
export function readTable() {
  return screen.getAllByTestId(/^table-(row|series)$/).map(row =>
    within(row)
      .getAllByText(/./)
      .map(text => text.children.join('')),
  );
}

/** Returns the strings drawn as SVG text. */
export function readSvgTexts() {
  return screen.root.findAll(node => node.type === 'RNSVGTSpan').map(node => node.props.content);
}
