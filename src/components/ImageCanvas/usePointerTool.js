import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { PointerType, usePanGesture } from 'react-native-gesture-handler';
import { runAfterPaint } from '../waitForPaint';
import { INITIAL_POINTER_STATE, stepPointerMachine } from './pointerMachine';
import { toContentPoint, toScreenPoint } from './viewport';

export const HOLD_DURATION_MS = 600;

// Half a fingertip: the distance from which a drag or a long-press takes hold of a mark.
const GRAB_RADIUS_DP = 22;

/**
 * Calls `onHold` after the hold duration, and returns a function that cancels it. The extra frame lets
 * a lift that was queued while JavaScript was busy arrive first, so that a tap never deletes.
 */
function startHoldTimer(onHold) {
  let cancelFrame;
  const timeout = setTimeout(() => (cancelFrame = runAfterPaint(onHold)), HOLD_DURATION_MS);
  return () => {
    clearTimeout(timeout);
    cancelFrame?.();
  };
}

function findTarget(tool, viewport, screenPosition) {
  const hit = tool.hitTest?.(
    toContentPoint(viewport, screenPosition),
    GRAB_RADIUS_DP / viewport.scale,
  );
  if (!hit) {
    return null;
  }
  const position = toScreenPoint(viewport, hit.position.cx, hit.position.cy);
  return { hit, position, isRemovable: Boolean(tool.remove) };
}

function toContentGesture(viewport, { target, start, position, isTap }) {
  return {
    target: target?.hit ?? null,
    start: toContentPoint(viewport, start),
    position: toContentPoint(viewport, position),
    isTap,
    pixelsPerDp: 1 / viewport.scale,
  };
}

/**
 * Feeds raw touches to the pointer machine and runs its effects on `tool`, in content points:
 *
 * - `hitTest(position, radiusPx)`, optional: the target { position, ... } to drag, or null.
 * - `preview({ target, start, position, isTap, pixelsPerDp }, previousDraft)`: the draft that lifting
 *   now would commit, or null. The loupe centers on its `position`, if it has one.
 * - `commit(draft)`, on a clean lift.
 * - `remove(target)`, optional: on a long-press.
 *
 * Returns the gesture to attach, and the screen position of a long-press in progress.
 */
export function usePointerTool({ tool, viewport, draftStore, onPinch, onPhaseChange }) {
  const machineState = useRef(INITIAL_POINTER_STATE);
  const cancelHoldTimer = useRef(null);
  const [holdPosition, setHoldPosition] = useState(null);

  const previewGesture = gesture =>
    tool.preview(toContentGesture(viewport, gesture), draftStore.getDraft());

  const effectHandlers = {
    preview: ({ gesture }) => draftStore.setDraft(previewGesture(gesture)),
    discard: () => draftStore.setDraft(null),
    pinch: onPinch,
    commit({ gesture }) {
      const draft = previewGesture(gesture);
      draftStore.setDraft(null);
      if (draft) {
        tool.commit(draft);
      }
    },
    remove({ target }) {
      draftStore.setDraft(null);
      tool.remove(target.hit);
    },
    armHold() {
      setHoldPosition(machineState.current.primary.target.position);
      cancelHoldTimer.current = startHoldTimer(() => sendEvent.current({ type: 'hold' }));
    },
  };

  function handleEvent(event) {
    const previousPhase = machineState.current.phase;
    const target = event.type === 'down' ? findTarget(tool, viewport, event.position) : null;
    const { state, effects } = stepPointerMachine(machineState.current, { ...event, target });
    machineState.current = state;
    if (state.phase !== previousPhase) {
      cancelHoldTimer.current?.();
      setHoldPosition(null);
      onPhaseChange(state.phase);
    }
    effects.forEach(effect => effectHandlers[effect.type](effect));
  }

  // The gesture's callbacks keep their identity, so it is configured once and not on every render.
  const sendEvent = useRef(handleEvent);
  useLayoutEffect(() => {
    sendEvent.current = handleEvent;
  });
  useEffect(() => () => cancelHoldTimer.current?.(), []);

  const gestureConfig = useMemo(() => {
    const createTouchHandler = type => event =>
      event.changedTouches.forEach(({ id, x, y }) =>
        sendEvent.current({
          type,
          id,
          position: { xDp: x, yDp: y },
          isPen: event.pointerType === PointerType.STYLUS,
          timeMs: Date.now(),
        }),
      );
    return {
      testID: 'canvas-gesture',
      disableReanimated: true,
      onTouchesDown: createTouchHandler('down'),
      onTouchesMove: createTouchHandler('move'),
      onTouchesUp: createTouchHandler('up'),
      onTouchesCancel: () => sendEvent.current({ type: 'cancel' }),
    };
  }, []);

  // Only its raw touches are used. Unlike a manual gesture, a pan ends itself at the last lift.
  return { gesture: usePanGesture(gestureConfig), holdPosition };
}
