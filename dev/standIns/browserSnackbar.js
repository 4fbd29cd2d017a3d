let element = null;
let dismissTimeout = null;

function createElement(tagName, properties, style) {
  const created = Object.assign(document.createElement(tagName), properties);
  Object.assign(created.style, style);
  return created;
}

function dismiss() {
  clearTimeout(dismissTimeout);
  element?.remove();
}

function show({ text, duration, marginBottom, backgroundColor, textColor, action }) {
  dismiss();
  element = createElement(
    'div',
    { className: 'snackbar', role: 'status' },
    { bottom: `${marginBottom}px`, backgroundColor, color: textColor },
  );
  element.append(createElement('span', { textContent: text }));
  if (action) {
    const button = createElement(
      'button',
      { textContent: action.text },
      { color: action.textColor },
    );
    button.addEventListener('click', () => {
      dismiss();
      action.onPress();
    });
    element.append(button);
  }
  document.getElementById('phone').append(element);
  dismissTimeout = setTimeout(dismiss, duration);
}

/** A stand-in for `react-native-snackbar`. */
export const browserSnackbar = { LENGTH_LONG: 2750, show, dismiss };
