import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectProject } from '../workspace/selectors';
import { STEPS } from '../workspace/steps';
import { useAlignmentProposal } from './useAlignmentProposal';
import { useGeometryEditor } from './useGeometryEditor';

const NO_ALIGNMENT = { corners: null, quarterTurns: 0, rotationDeg: 0 };

/** A later visit must not overrule an earlier Skip or a manual alignment. */
function selectNeedsProposal(state) {
  const { furthestStep, geometry } = selectProject(state);
  return furthestStep === STEPS.align && !geometry.corners && geometry.rotationDeg === 0;
}

/** The geometry of step 3: the automatic proposal, and the manual changes that take precedence. */
export function useAlignment(stepImage) {
  const { geometry, editGeometry, leaveStep, completeStep, dialog } = useGeometryEditor(
    STEPS.align,
    stepImage,
  );
  const [searchOutcome, setSearchOutcome] = useState(null);
  const [isNextPending, setIsNextPending] = useState(false);

  const { isSearching, setIsSearching } = useAlignmentProposal({
    stepImage,
    crop: geometry.crop1,
    searchesOnMount: useSelector(selectNeedsProposal),
    onResult(proposal) {
      setSearchOutcome(proposal ? 'found' : 'notFound');
      setIsNextPending(false);
      const applyProposal = isNextPending ? completeStep : editGeometry;
      applyProposal(proposal ?? {});
    },
  });

  function cancelSearch() {
    setIsSearching(false);
    setIsNextPending(false);
    setSearchOutcome(null);
  }

  return {
    geometry,
    leaveStep,
    dialog,
    isNextPending,
    cancelSearch,
    searchOutcome: isSearching ? 'searching' : searchOutcome,
    startSearch: () => setIsSearching(true),

    editManually(changes) {
      cancelSearch();
      editGeometry(changes);
    },

    skipAlignment() {
      cancelSearch();
      completeStep(NO_ALIGNMENT);
    },

    /** Pressed during the search, Next waits for the proposal and accepts it. */
    acceptAlignment: () => (isSearching ? setIsNextPending(true) : completeStep()),
  };
}
