// The one state machine behind every canvas: `stepPointerMachine(state, event) → { state, effects }`.
//
// Events:  { type: 'down' | 'move' | 'up', id, position, isPen, timeMs }, where a down also carries
//          the `target` under it ({ position, isRemovable } or null); { type: 'hold' | 'cancel' }.
// Effects: { type: 'preview' | 'commit', gesture }, { type: 'remove', target }, { type: 'pinch',
//          from, to }, and { type: 'armHold' | 'discard' }.
// A gesture is { target, start, position, isTap }. All positions are screen points.
import { measureScreenDistance } from './viewport';

const TOUCH_SLOP_DP = 4;
const PEN_COOLDOWN_MS = 500;

// The first finger of a pinch often slides a little before the second lands.
const PINCH_START_WINDOW_MS = 150;
const PINCH_START_SLOP_DP = 12;

export const INITIAL_POINTER_STATE = {
  // 'idle', 'pressing', 'dragging', 'pinching', or 'draining' until the remaining contacts lift.
  phase: 'idle',
  // Every contact that is down, as { id, position }, oldest first.
  contacts: [],
  // The contact that edits, as { id, isPen, downTimeMs, start, target }.
  primary: null,
  penUpTimeMs: -Infinity,
};

const createResult = (state, ...effects) => ({ state, effects });

const isInPenCooldown = (state, { isPen, downTimeMs }) =>
  !isPen && downTimeMs - state.penUpTimeMs < PEN_COOLDOWN_MS;

function createGesture({ phase, primary: { start, target } }, contactPosition) {
  const isTap = phase === 'pressing';
  // A dragged target keeps its offset from the contact, so it does not jump under the finger.
  const position =
    target && !isTap
      ? {
          xDp: target.position.xDp + contactPosition.xDp - start.xDp,
          yDp: target.position.yDp + contactPosition.yDp - start.yDp,
        }
      : contactPosition;
  return { target, start, position, isTap };
}

function endGesture(state) {
  return { ...state, phase: state.contacts.length > 0 ? 'draining' : 'idle', primary: null };
}

function canStartPinch({ phase, primary, contacts }, timeMs) {
  if (!primary || primary.isPen) {
    return false;
  }
  const hasJustStarted =
    timeMs - primary.downTimeMs < PINCH_START_WINDOW_MS &&
    measureScreenDistance(primary.start, contacts[0].position) < PINCH_START_SLOP_DP;
  return phase === 'pressing' || hasJustStarted;
}

function handleDown(previous, { id, position, isPen, timeMs, target }) {
  const state = { ...previous, contacts: [...previous.contacts, { id, position }] };
  const contact = { id, isPen, downTimeMs: timeMs, start: position, target };
  if (isInPenCooldown(state, contact)) {
    return createResult(state.phase === 'idle' ? endGesture(state) : state);
  }
  if (state.phase === 'idle') {
    const pressing = { ...state, phase: 'pressing', primary: contact };
    const preview = { type: 'preview', gesture: createGesture(pressing, position) };
    return target?.isRemovable
      ? createResult(pressing, preview, { type: 'armHold' })
      : createResult(pressing, preview);
  }
  if (canStartPinch(state, timeMs)) {
    return createResult({ ...state, phase: 'pinching', primary: null }, { type: 'discard' });
  }
  if (state.phase === 'draining' && state.contacts.length === 2 && !isPen) {
    return createResult({ ...state, phase: 'pinching' });
  }
  return createResult(state);
}

/**
 * Android reports the previous gesture's pointer type on a first down, so the type is read again
 * while the primary contact is the only one.
 */
function updatePrimary(state, { position, isPen }) {
  const primary = state.contacts.length === 1 ? { ...state.primary, isPen } : state.primary;
  const hasMoved = measureScreenDistance(primary.start, position) > TOUCH_SLOP_DP;
  return { ...state, primary, phase: hasMoved ? 'dragging' : state.phase };
}

const getPinchPositions = ({ contacts }) => [contacts[0].position, contacts[1].position];
const isPinchContact = ({ phase, contacts }, id) =>
  phase === 'pinching' && (contacts[0].id === id || contacts[1].id === id);

function handleMove(previous, event) {
  const { id, position } = event;
  const contacts = previous.contacts.map(contact =>
    contact.id === id ? { id, position } : contact,
  );
  const state = { ...previous, contacts };
  if (isPinchContact(state, id)) {
    const pinch = {
      type: 'pinch',
      from: getPinchPositions(previous),
      to: getPinchPositions(state),
    };
    return createResult(state, pinch);
  }
  if (state.primary?.id !== id) {
    return createResult(state);
  }
  const moved = updatePrimary(state, event);
  return createResult(moved, { type: 'preview', gesture: createGesture(moved, position) });
}

function handleUp(previous, event) {
  const contacts = previous.contacts.filter(contact => contact.id !== event.id);
  if (previous.primary?.id !== event.id) {
    const state = { ...previous, contacts };
    const isGestureOver = previous.phase === 'draining' || isPinchContact(previous, event.id);
    return createResult(isGestureOver ? endGesture(state) : state);
  }
  const lifted = updatePrimary(previous, event);
  const penUpTimeMs = lifted.primary.isPen ? event.timeMs : lifted.penUpTimeMs;
  return createResult(
    endGesture({ ...lifted, contacts, penUpTimeMs }),
    isInPenCooldown(lifted, lifted.primary)
      ? { type: 'discard' }
      : { type: 'commit', gesture: createGesture(lifted, event.position) },
  );
}

function handleHold(state) {
  const { phase, primary } = state;
  if (phase !== 'pressing' || !primary.target?.isRemovable || isInPenCooldown(state, primary)) {
    return createResult(state);
  }
  return createResult(endGesture(state), { type: 'remove', target: primary.target });
}

function handleCancel(state) {
  return createResult(endGesture({ ...state, contacts: [] }), { type: 'discard' });
}

const EVENT_HANDLERS = {
  down: handleDown,
  move: handleMove,
  up: handleUp,
  hold: handleHold,
  cancel: handleCancel,
};

export function stepPointerMachine(state, event) {
  return EVENT_HANDLERS[event.type](state, event);
}
