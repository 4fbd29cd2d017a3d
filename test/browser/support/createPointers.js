const MOVE_STEP_COUNT = 6;

const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/** Real touch and pen input, through the DevTools protocol. Points are { x, y } on the page. */
export function createPointers(session) {
  const sendTouches = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ id, ...point })),
    });

  const sendPen = (type, point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
      ...point,
    });

  /** Each of `paths` is one finger's [from, to]. */
  async function dragFingers(...paths) {
    const getPoints = fraction => paths.map(([from, to]) => interpolatePoint(from, to, fraction));
    await sendTouches('touchStart', getPoints(0));
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await sendTouches('touchMove', getPoints(step / MOVE_STEP_COUNT));
    }
    await sendTouches('touchEnd', []);
  }

  return {
    sendTouches,
    sendPen,
    dragFinger: (from, to) => dragFingers([from, to]),

    pinchFingers: ({ x, y }, zoom) =>
      dragFingers(
        ...[-20, 20].map(offset => [
          { x: x + offset, y },
          { x: x + offset * zoom, y },
        ]),
      ),

    // The lift is sent without waiting, so that a busy machine cannot stretch a tap into a long-press.
    tapFinger: point =>
      Promise.all([sendTouches('touchStart', [point]), sendTouches('touchEnd', [])]),
    tapPen: point => Promise.all([sendPen('mousePressed', point), sendPen('mouseReleased', point)]),
  };
}
