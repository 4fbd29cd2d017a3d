// Turns the mouse wheel and a right-button drag into the two-finger gestures that the app knows.
import { SURFACE_SELECTOR } from './preventBrowserGestures';

const CONTACT_OFFSET_PX = 8;
const FIRST_POINTER_ID = 1000;
const ZOOM_PER_WHEEL_PIXEL = 0.002;

/** Lands two simulated contacts on `surface`, and returns functions that move and lift them. */
function startPinch(surface, startEvent) {
  // The browser cannot capture a simulated pointer, so its events come from an element that ignores
  // gesture handler's attempts to.
  const source = Object.assign(document.createElement('span'), {
    setPointerCapture() {},
    releasePointerCapture() {},
  });
  surface.append(source);

  function dispatchContacts(type, { clientX, clientY }, zoom = 1) {
    [-1, 1].forEach((side, index) =>
      source.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerType: 'touch',
          pointerId: FIRST_POINTER_ID + index,
          buttons: 1,
          clientX: clientX + side * CONTACT_OFFSET_PX * zoom,
          clientY,
        }),
      ),
    );
  }

  dispatchContacts('pointerdown', startEvent);
  return {
    moveContacts: (event, zoom) => dispatchContacts('pointermove', event, zoom),
    liftContacts(event) {
      dispatchContacts('pointerup', event);
      source.remove();
    },
  };
}

export function emulatePinchWithMouse() {
  let activePan = null;

  function addListener(type, handleEvent) {
    const listener = event => {
      if (event.isTrusted && handleEvent(event, event.target.closest?.(SURFACE_SELECTOR))) {
        event.preventDefault();
        event.stopPropagation();
      }
    };
    window.addEventListener(type, listener, { capture: true, passive: false });
  }

  addListener('contextmenu', (_event, surface) => surface);

  addListener('wheel', (event, surface) => {
    if (surface && event.buttons === 0) {
      const pinch = startPinch(surface, event);
      pinch.moveContacts(event, Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL));
      pinch.liftContacts(event);
    }
    return surface;
  });

  addListener('pointerdown', (event, surface) => {
    if (surface && event.pointerType === 'mouse' && event.button !== 0) {
      activePan = startPinch(surface, event);
    }
    return activePan;
  });

  addListener('pointermove', event => {
    activePan?.moveContacts(event);
    return activePan;
  });

  addListener('pointerup', event => {
    const endedPan = activePan;
    activePan = null;
    endedPan?.liftContacts(event);
    return endedPan;
  });
}
