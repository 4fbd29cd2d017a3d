import { memo, useCallback, useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { StepBar } from '../../../components/StepBar';
import { StepHeader } from '../../../components/StepHeader';
import { StepScreen } from '../../../components/StepScreen';
import { useServices } from '../../device/ServicesContext';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { leaveProject, navigateBack } from '../navigationThunks';
import { selectLastReachableStep, selectProject } from '../selectors';
import { STEP_TITLES } from '../steps';
import { visitStep } from '../workspaceSlice';

const MemoizedStepBar = memo(StepBar);

const navigateImmediately = navigate => navigate();

/**
 * A `StepScreen` connected to the workspace. Later steps are unreachable unless `isValid`.
 * `onLeave(navigate)` lets a step ask a question before the header or the step bar leaves it.
 */
export function WorkspaceStep({
  step,
  isValid = true,
  headerActions,
  onLeave = navigateImmediately,
  ...screenProps
}) {
  const dispatch = useDispatch();
  const { system, notices } = useServices();
  const projectName = useSelector(state => selectProject(state)?.name ?? 'New plot');
  const lastReachableStep = useSelector(selectLastReachableStep);

  const handleBack = () => onLeave(() => dispatch(navigateBack()));
  const handleSelectStep = useCallback(
    selectedStep => onLeave(() => dispatch(visitStep(selectedStep))),
    [dispatch, onLeave],
  );

  // Subscribed once: the newest listener runs first, and an open dialog's must stay the newest.
  const handleHardwareBack = useEffectEvent(handleBack);
  useEffect(() => {
    const subscription = system.addBackListener(() => {
      handleHardwareBack();
      return true;
    });
    return () => subscription.remove();
  }, [system]);

  // A notice's action, such as Undo, applies only to the step that showed it.
  useEffect(() => notices.dismissNotice, [notices]);

  return (
    <StepScreen
      header={
        <StepHeader
          title={STEP_TITLES[step - 1]}
          subtitle={`Step ${step} of ${STEP_TITLES.length} · ${projectName}`}
          actions={headerActions}
          onBack={handleBack}
          onShowProjects={() => onLeave(() => dispatch(leaveProject()))}
        />
      }
      stepBar={
        <MemoizedStepBar
          titles={STEP_TITLES}
          currentStep={step}
          lastReachableStep={isValid ? lastReachableStep : step}
          onSelectStep={handleSelectStep}
        />
      }
      banner={<SaveFailureBanner />}
      {...screenProps}
    />
  );
}
