// The parts of the canvas that follow the contact, and the only ones that a drag renders.
import { Loupe } from './Loupe';
import { RingMarker } from './RingMarker';
import { useDraft } from './draftStore';
import { toScreenPoint } from './viewport';

export function DraftMarks({ draftStore, viewport, size, color, holdPosition, renderDraft }) {
  const draft = useDraft(draftStore);
  const focus = draft?.position;
  return (
    <>
      {renderDraft?.({ draft, viewport, size })}
      {focus && <RingMarker position={toScreenPoint(viewport, focus.cx, focus.cy)} color={color} />}
      {holdPosition && <RingMarker position={holdPosition} color={color} isHolding />}
    </>
  );
}

export function DraftLoupe({ draftStore, ...loupeProps }) {
  return <Loupe focus={useDraft(draftStore)?.position} {...loupeProps} />;
}
