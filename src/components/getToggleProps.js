/** The accessible state of a button that stays on: "selected" natively, "pressed" in ARIA. */
export function getToggleProps(isOn) {
  return isOn === undefined ? {} : { accessibilityState: { selected: isOn }, 'aria-pressed': isOn };
}
