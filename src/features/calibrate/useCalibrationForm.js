import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatExactValue, parseNumber } from '../measure/parseNumber';
import { isAxisValid, validateAxis } from '../measure/validateAxis';
import { getWorkingProjection } from '../workspace/project';
import { selectProject } from '../workspace/selectors';
import { updateAxis } from '../workspace/workspaceSlice';
import { ANCHORS } from './anchors';

// A draft is an axis's calibration with `v1` and `v2` as typed text.
function createDraft({ kind, scale, p1, v1, p2, v2 }) {
  const formatValue = value => (value === null ? '' : formatExactValue(value));
  return { kind, scale, p1, p2, v1: formatValue(v1), v2: formatValue(v2) };
}

function parseDraft(draft) {
  const parseValue = text => parseNumber(text).value ?? null;
  return { ...draft, v1: parseValue(draft.v1), v2: parseValue(draft.v2) };
}

function describeAnchor(anchor, draft, workingSize) {
  const point = draft[anchor.pointField];
  const text = draft[anchor.valueField];
  const parsed = text === '' ? {} : parseNumber(text);
  const axisErrors = validateAxis(parseDraft(draft), workingSize);
  const valueError = parsed.message ?? axisErrors[anchor.valueField];
  const error = valueError ?? (anchor.pointField === 'p2' ? axisErrors.positions : null);
  return {
    ...anchor,
    point,
    text,
    value: parsed.value,
    echo: parsed.echo,
    error,
    hasValueError: Boolean(valueError),
    isComplete: point !== null && text !== '' && !error,
  };
}

/**
 * The calibration being edited at steps 5 and 6. Every edit is saved, except that an invalid one never
 * replaces a valid axis. While a value is typed, "valid" means as it was before the first keystroke,
 * so deleting "1000" digit by digit does not leave 1 behind.
 */
export function useCalibrationForm() {
  const dispatch = useDispatch();
  const project = useSelector(selectProject);
  const workingSize = getWorkingProjection(project);
  const [drafts, setDrafts] = useState(() => ({
    x: createDraft(project.axes.x),
    y: createDraft(project.axes.y),
  }));
  // { anchorName, axis }: the value being typed, and its axis as saved before the first keystroke.
  const typingSession = useRef(null);

  function editAxis(kind, changes, fallbackAxis) {
    const draft = { ...drafts[kind], ...changes };
    setDrafts({ ...drafts, [kind]: draft });
    const isRejected =
      isAxisValid(fallbackAxis, workingSize) && !isAxisValid(parseDraft(draft), workingSize);
    dispatch(
      updateAxis({ kind, changes: parseDraft(isRejected ? createDraft(fallbackAxis) : draft) }),
    );
  }

  function endTyping() {
    typingSession.current = null;
  }

  const anchors = ANCHORS.map(anchor => describeAnchor(anchor, drafts[anchor.kind], workingSize));

  return {
    anchors,
    isValid: anchors.every(anchor => anchor.isComplete),
    endTyping,
    getScale: kind => drafts[kind].scale,

    setScale(kind, scale) {
      endTyping();
      editAxis(kind, { scale }, project.axes[kind]);
    },

    setPoint({ kind, pointField }, point) {
      endTyping();
      editAxis(kind, { [pointField]: point }, project.axes[kind]);
    },

    setText({ name, kind, valueField }, text) {
      if (typingSession.current?.anchorName !== name) {
        typingSession.current = { anchorName: name, axis: project.axes[kind] };
      }
      editAxis(kind, { [valueField]: text }, typingSession.current.axis);
    },
  };
}
