import { releaseImage } from './imageThunks';
import { selectCurrentStep } from './selectors';
import { STEPS } from './steps';
import { closeProject, visitStep } from './workspaceSlice';

export function leaveProject() {
  return dispatch => {
    dispatch(closeProject());
    return dispatch(releaseImage());
  };
}

/** Goes to the previous step, or from the first step to the Projects list. */
export function navigateBack() {
  return (dispatch, getState) => {
    const step = selectCurrentStep(getState());
    dispatch(step > STEPS.source ? visitStep(step - 1) : leaveProject());
  };
}
