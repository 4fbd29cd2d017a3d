import fc from 'fast-check';
import { INITIAL_POINTER_STATE, stepPointerMachine } from './pointerMachine';

const TARGET = { position: { xDp: 110, yDp: 0 }, isRemovable: true };
const PEN = { isPen: true };
const HOLD = { type: 'hold' };

const createEventFactory = type => (id, xDp, fields) => ({
  type,
  id,
  position: { xDp, yDp: 0 },
  isPen: false,
  timeMs: 0,
  target: null,
  ...fields,
});
const [createDown, createMove, createUp] = ['down', 'move', 'up'].map(createEventFactory);

function runEvents(events) {
  let state = INITIAL_POINTER_STATE;
  const effects = events.flatMap(event => {
    const result = stepPointerMachine(state, event);
    state = result.state;
    return result.effects;
  });
  return { state, effects };
}

const isEdit = ({ type }) => type === 'commit' || type === 'remove';
const listEdits = (...events) => runEvents(events).effects.filter(isEdit);
const createCommit = (xDp, isTap) => ({ type: 'commit', gesture: { position: { xDp }, isTap } });

test('a tap commits where it lifts', () => {
  expect(listEdits(createDown(0, 100), createUp(0, 102))).toMatchObject([createCommit(102, true)]);
});

test('a movement that returns to its start is not a tap', () => {
  expect(listEdits(createDown(0, 100), createMove(0, 110), createUp(0, 100))).toMatchObject([
    createCommit(100, false),
  ]);
});

test('a dragged target keeps its offset from the contact', () => {
  expect(listEdits(createDown(0, 100, { target: TARGET }), createUp(0, 150))).toMatchObject([
    createCommit(160, false),
  ]);
});

test('a still hold on a target removes it and commits nothing', () => {
  expect(listEdits(createDown(0, 100, { target: TARGET }), HOLD, createUp(0, 100))).toEqual([
    { type: 'remove', target: TARGET },
  ]);
});

test('holding still to aim removes nothing', () => {
  expect(listEdits(createDown(0, 100), HOLD)).toEqual([]);
});

test('a hold after a movement removes nothing', () => {
  expect(listEdits(createDown(0, 100, { target: TARGET }), createMove(0, 120), HOLD)).toEqual([]);
});

test('a pinch reports both contacts before and after a move', () => {
  expect(
    runEvents([createDown(0, 100), createDown(1, 200), createMove(1, 300)]).effects.pop(),
  ).toMatchObject({
    type: 'pinch',
    from: [{ xDp: 100 }, { xDp: 200 }],
    to: [{ xDp: 100 }, { xDp: 300 }],
  });
});

test('a pinch whose first finger slid early edits nothing', () => {
  expect(
    listEdits(
      createDown(0, 100),
      createMove(0, 93),
      createDown(1, 200, { timeMs: 60 }),
      createUp(0, 50),
      createUp(1, 250),
    ),
  ).toEqual([]);
});

test('a palm during a drag is ignored', () => {
  expect(
    listEdits(
      createDown(0, 100),
      createMove(0, 130),
      createDown(1, 300),
      createUp(0, 140),
      createUp(1, 300),
    ),
  ).toMatchObject([createCommit(140, false)]);
});

test('a palm beside a pen is ignored', () => {
  expect(
    listEdits(createDown(0, 100, PEN), createDown(1, 300), createUp(0, 100), createUp(1, 300)),
  ).toMatchObject([createCommit(100, true)]);
});

describe('after a pen lifts', () => {
  const countLaterEdits = (...events) =>
    listEdits(createDown(0, 100, PEN), createUp(0, 100, PEN), ...events).length - 1;

  test.each([
    [499, 0],
    [500, 1],
  ])('a finger %d ms later makes %d edits', (timeMs, expected) => {
    expect(countLaterEdits(createDown(0, 200, { timeMs }), createUp(0, 200, { timeMs: 900 }))).toBe(
      expected,
    );
  });

  test('a finger whose down is still reported as a pen is ignored', () => {
    expect(countLaterEdits(createDown(0, 200, PEN), createUp(0, 200))).toBe(0);
  });

  test('the pen can tap again at once', () => {
    expect(countLaterEdits(createDown(0, 200, PEN), createUp(0, 200, PEN))).toBe(1);
  });
});

describe('in any one gesture', () => {
  const actionArbitrary = fc.record({
    type: fc.constantFrom('move', 'move', 'move', 'up', 'hold', 'cancel'),
    id: fc.nat(2),
    xDp: fc.constantFrom(100, 102, 108, 200),
    isPen: fc.boolean(),
    target: fc.constantFrom(null, TARGET),
  });

  /** Turns actions into the events from a first down until no contact is left. */
  function buildGesture(actions) {
    const downIds = new Set();
    const events = [];
    for (const { type, id, xDp, ...fields } of actions) {
      const eventType = downIds.has(id) ? type : 'down';
      events.push(
        createEventFactory(eventType)(id, xDp, { ...fields, timeMs: 50 * events.length }),
      );
      if (eventType === 'down') {
        downIds.add(id);
      } else if (eventType === 'up') {
        downIds.delete(id);
      }
      if (eventType === 'cancel' || downIds.size === 0) {
        return events;
      }
    }
    return [...events, ...[...downIds].map(id => createUp(id, 100))];
  }

  const resultArbitrary = fc
    .array(actionArbitrary, { minLength: 1, maxLength: 20 })
    .map(buildGesture)
    .map(runEvents);
  const checkGestures = predicate =>
    fc.assert(fc.property(resultArbitrary, predicate), { numRuns: 1000 });

  test('there is at most one edit', () => {
    checkGestures(({ effects }) => {
      expect(effects.filter(isEdit).length).toBeLessThanOrEqual(1);
    });
  });

  test('no edit follows a pinch or a discarded draft', () => {
    checkGestures(({ effects }) => {
      expect(effects.map(({ type }) => type).join()).not.toMatch(
        /(pinch|discard).*(commit|remove)/,
      );
    });
  });

  test('the machine ends idle', () => {
    checkGestures(({ state }) => {
      expect(state).toMatchObject({ phase: 'idle', contacts: [] });
    });
  });
});
