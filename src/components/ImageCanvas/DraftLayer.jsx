import { Loupe } from './Loupe';
import { RingMarker } from './RingMarker';
import { useDraft } from './draftStore';
import { toScreenPoint } from './viewport';

/** Everything that follows the contact. It is the only part of the canvas that a drag renders. */
export function DraftLayer({
  draftStore,
  image,
  viewport,
  size,
  color,
  hasLoupe,
  holdPosition,
  renderDraft,
}) {
  const draft = useDraft(draftStore);
  const focus = draft?.position ?? null;
  return (
    <>
      {renderDraft?.({ draft, viewport, size })}
      {focus && <RingMarker position={toScreenPoint(viewport, focus.cx, focus.cy)} color={color} />}
      {holdPosition && <RingMarker position={holdPosition} color={color} isHolding />}
      {hasLoupe && (
        <Loupe
          image={image}
          viewport={viewport}
          canvasSize={size}
          focus={focus}
          color={color}
          isHolding={holdPosition !== null}
        />
      )}
    </>
  );
}
